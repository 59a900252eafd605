// The dev app bundles this file, so it must not import Node modules.

/**
 * The origin of each seeded `mediaUrl`. The real one differs between devices and runs, and seeded
 * documents outlive both, so the dev entry substitutes it at playback.
 */
export const SAMPLE_MEDIA_ORIGIN = 'http://sample-media.invalid';
