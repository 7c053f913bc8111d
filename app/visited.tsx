export { VisitedScreen as default } from '@/components/world/VisitedScreen';
