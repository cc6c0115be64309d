export const scenarios = [{ name: 'not-found', path: '/no-such-page', expectedText: 'There’s no such page' }];
