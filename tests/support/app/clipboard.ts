export function createTestClipboard() {
  let content = '';
  return {
    readText: async () => content,
    async writeText(text: string) {
      content = text;
    },
  };
}
