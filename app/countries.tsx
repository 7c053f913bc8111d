export { CountriesScreen as default } from '@/components/insights/CountriesScreen';
