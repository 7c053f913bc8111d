export { NewTripScreen as default } from '@/components/editor/NewTripScreen';
