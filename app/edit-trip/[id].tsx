export { EditTripScreen as default } from '@/components/editor/EditTripScreen';
