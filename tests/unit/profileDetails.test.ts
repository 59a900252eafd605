import { profileDetailsSchema } from '@/domain/accounts/schemas';

function findNicknameError(nickname: string): string | undefined {
  return profileDetailsSchema.safeParse({ nickname, prefecture: '13' }).error?.issues[0]?.message;
}

it('accepts an ordinary nickname', () => {
  expect(findNicknameError('はなママ')).toBeUndefined();
});

it("rejects a nickname that the chat's word filter blocks", () => {
  expect(findNicknameError('クソババア')).toBe('nicknameBlocked');
});
