export { RouteNotFoundScreen as default } from '@/components/root/NotFoundScreen';
