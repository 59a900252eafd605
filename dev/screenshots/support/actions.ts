import type { SceneContext } from '../../browser/scenes';

// A screen below the current one stays in the page, so each action takes the last match.

export function pressButton({ page }: SceneContext, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

export function waitForText({ page }: SceneContext, text: string) {
  return page.getByText(text).last().waitFor();
}

export async function goOffline(context: SceneContext) {
  await context.page.context().setOffline(true);
  await waitForText(context, context.t('common.offlineBanner'));
}
