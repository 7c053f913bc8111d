export { ImportScreen as default } from '@/components/csv/ImportScreen';
