export { TripsScreen as default } from '@/components/timeline/TripsScreen';
