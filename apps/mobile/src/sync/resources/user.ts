import { getMe, type ProfileChange, User, updateProfile } from '@river-ferry/contract/accounts';
import { defineValue } from '../resource.ts';

export const userResource = defineValue({
  name: 'user',
  schema: User,
  fetch: ({ api }) => api(getMe),
  refreshOn: ['user'],
  actions: [updateProfile],
  overlay(saved, pending) {
    const given = pending.flatMap(({ payload }) => Object.entries(payload)).filter(([, value]) => value !== undefined);
    const { consent, ...change }: ProfileChange = Object.fromEntries(given);
    const notifications = Object.assign(
      {},
      saved?.notifications,
      ...pending.map(({ payload }) => payload.notifications),
    );
    return saved && { ...saved, ...change, notifications, hasConsent: consent ?? saved.hasConsent };
  },
});
