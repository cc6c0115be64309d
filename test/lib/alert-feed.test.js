import { getFeedStartDate, mergeFeedItems } from '@/lib/alert-feed';

const DATES = { followDate: '2027-03-01', today: '2027-03-20' };

describe('getFeedStartDate', () => {
  test.each([
    ['followDate before the first fetch', null, '2027-03-01'],
    ['seven days before checkedDate', '2027-03-15', '2027-03-08'],
    ['no date before followDate', '2027-03-03', '2027-03-01'],
    ['seven days before today when checkedDate is in the future', '2028-01-01', '2027-03-13'],
  ])('returns %s', (_description, checkedDate, expectedDate) => {
    expect(getFeedStartDate({ checkedDate }, DATES)).toBe(expectedDate);
  });
});

describe('mergeFeedItems', () => {
  const checkedState = { checkedDate: '2027-03-19', seenIds: [] };

  test('returns an item that appears on two pages once', () => {
    const item = { id: 7, date: '2027-03-20' };

    expect(mergeFeedItems(checkedState, [item, item], DATES).newItems).toEqual([item]);
  });

  test('does not return an item from before followDate', () => {
    expect(mergeFeedItems(checkedState, [{ id: 7, date: '2027-02-28' }], DATES).newItems).toEqual([]);
  });

  test('evicts the oldest id beyond 1,000', () => {
    const seenIds = Array.from({ length: 1000 }, (_, index) => `old-${index}`);

    const { feedState } = mergeFeedItems(
      { ...checkedState, seenIds },
      [{ id: 7, date: '2027-03-20' }],
      DATES,
    );

    expect(feedState.seenIds).toEqual(['7', ...seenIds.slice(0, 999)]);
  });
});
