import type { AgeBand } from '../children/age';
import { AGE_BANDS, getChildBand } from '../children/ageBands';
import type { Child } from '../children/schemas';

export function getRoomPath(roomId: AgeBand): string {
  return `/chat/${roomId}`;
}

/** The rooms in which a parent of `children` can write, youngest band first. */
export function listOwnRoomIds(children: Pick<Child, 'birthDate'>[], today: string): AgeBand[] {
  return AGE_BANDS.filter((band) => children.some((child) => getChildBand(child, today) === band));
}
