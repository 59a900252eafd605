export const JOIN_PATH = '/children/join';

export function getFamilyHref(childId: string) {
  return { pathname: '/children/caregivers', params: { childId } };
}
