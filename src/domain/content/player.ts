import escapeHtml from 'escape-html';

/** The page runs no script of its own. The `img-src` sources are for the system's video controls. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; media-src https: http:; img-src data: blob:; style-src 'unsafe-inline'";

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** The normalized `mediaUrl`, or null unless it is HTTPS or on one of `allowedOrigins`. */
export function getPlayableUrl(
  mediaUrl: string | null,
  allowedOrigins: readonly string[],
): string | null {
  const url = parseUrl(mediaUrl ?? '');
  if (!url || url.username || url.password) return null;
  const isAllowedHttp = url.protocol === 'http:' && allowedOrigins.includes(url.origin);
  return url.protocol === 'https:' || isAllowedHttp ? url.href : null;
}

export function createPlayerHtml(url: string, title: string): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>html, body, video { display: block; width: 100%; height: 100%; margin: 0; background: black; }</style>
</head>
<body>
<video src="${escapeHtml(url)}" aria-label="${escapeHtml(title)}" controls controlslist="nodownload" autoplay playsinline></video>
</body>
</html>`;
}

/**
 * Posts `ready` or `error` to the app. The web view injects it after the page has loaded, when
 * either event can already have fired.
 */
export const PLAYER_STATUS_SCRIPT = `(function () {
  var video = document.querySelector('video');
  function postStatus() {
    if (video.error) window.ReactNativeWebView.postMessage('error');
    else if (video.readyState >= video.HAVE_METADATA) window.ReactNativeWebView.postMessage('ready');
  }
  video.addEventListener('loadedmetadata', postStatus);
  video.addEventListener('error', postStatus);
  postStatus();
})();
true;`;
