export { NewLimitScreen as default } from '@/components/stayLimits/NewLimitScreen';
