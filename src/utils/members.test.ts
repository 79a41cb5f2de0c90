import type { Member } from '@/api/types';
import { getMemberIndex } from './members';

function createMember(userId: string, leftAt: string | null = null): Member {
  return {
    userId,
    displayName: userId,
    role: 'member',
    joinedAt: '2026-01-01T00:00:00Z',
    leftAt,
    firstMonth: '2026-01',
    lastMonth: leftAt?.slice(0, 7) ?? null,
  };
}

test('numbers the active members before the departed ones', () => {
  const members = [
    createMember('mina'),
    createMember('joon', '2026-02-01T00:00:00Z'),
    createMember('sora'),
  ];

  const indexes = members.map(({ userId }) => getMemberIndex({ members }, userId));

  expect(indexes).toEqual([0, 2, 1]);
});

test('counts a member who left and joined again once', () => {
  const members = [
    createMember('mina', '2026-02-01T00:00:00Z'),
    createMember('joon', '2026-02-01T00:00:00Z'),
    createMember('mina'),
  ];

  expect(getMemberIndex({ members }, 'joon')).toBe(1);
});
