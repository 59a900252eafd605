import type { Services, VideoViewProps } from '@/services/types';

import { SAMPLE_MEDIA_ORIGIN } from './sampleMedia';

/** Plays the sample videos in `VideoView` from `serverOrigin`, which serves dev/public. */
export function createVideoServices(
  VideoView: Services['VideoView'],
  serverOrigin: string,
): Pick<Services, 'VideoView' | 'allowedMediaOrigins'> {
  function SampleVideoView({ url, ...props }: VideoViewProps) {
    return <VideoView {...props} url={url.replace(SAMPLE_MEDIA_ORIGIN, serverOrigin)} />;
  }
  return { VideoView: SampleVideoView, allowedMediaOrigins: [SAMPLE_MEDIA_ORIGIN] };
}
