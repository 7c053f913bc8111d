import { router } from 'expo-router';

export function openLimit(limitId: string): void {
  router.navigate(`/stay-limit/${limitId}`);
}
