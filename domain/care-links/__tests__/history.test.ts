import { historyAfter, historyOf } from '../history';

const told = (history) => history.map(({ status, at }) => `${status} ${at}`).join(', ');

test.each([
    [{ status: 'pending', grantedAt: null }, 'pending 1'],
    [{ status: 'revoked', grantedAt: null }, 'pending 1, revoked 3'],
    [{ status: 'active', grantedAt: '1' }, 'active 1'],
    [{ status: 'revoked', grantedAt: '2' }, 'pending 1, active 2, revoked 3'],
])('a link without a history, %j, reads as %s', (link, expected) => {
    expect(told(historyOf({ createdAt: '1', updatedAt: '3', ...link }))).toBe(expected);
});

test('a new status is added to the history, and a new name adds nothing', () => {
    const link = { status: 'active', history: historyAfter(undefined, 'active', '1') };
    expect(told(historyAfter(link, 'active', '2'))).toBe('active 1');
    expect(told(historyAfter(link, 'revoked', '2'))).toBe('active 1, revoked 2');
});
