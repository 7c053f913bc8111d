export { TripDetailScreen as default } from '@/components/detail/TripDetailScreen';
