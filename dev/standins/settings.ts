import { z } from 'zod';

const settingsSchema = z.object({
  /** `undetermined` becomes `granted` when the app asks. */
  cameraPermission: z.enum(['granted', 'denied', 'undetermined']).catch('granted'),
  isCameraBroken: z.stringbool().catch(false),
  locationPermission: z.enum(['granted', 'denied', 'undetermined']).catch('undetermined'),
  position: z.enum(['tokyo', 'wakkanai', 'honolulu', 'unavailable']).catch('tokyo'),
  clockOffsetMs: z.coerce.number().catch(0),
  /** The sticker that the camera shows first, instead of a sample. */
  stickerCode: z.string().nullable(),
  /** How many of the unused sample stickers this browser has scanned. */
  scannedStickerCount: z.coerce.number().int().nonnegative().catch(0),
});

/** The stand-ins' state. Each member is a localStorage item, so a page can be opened with it set. */
export type StandInSettings = z.infer<typeof settingsSchema>;

export function getSettingKey(name: string): string {
  return `standIn.${name}`;
}

export function readSettings(): StandInSettings {
  const names = Object.keys(settingsSchema.shape);
  return settingsSchema.parse(
    Object.fromEntries(names.map((name) => [name, localStorage.getItem(getSettingKey(name))])),
  );
}

export function writeSetting<Name extends keyof StandInSettings>(
  name: Name,
  value: NonNullable<StandInSettings[Name]>,
) {
  localStorage.setItem(getSettingKey(name), String(value));
}
