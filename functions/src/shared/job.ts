type RunTask = (subject: string, task: () => Promise<unknown>) => Promise<void>;

/**
 * Runs a scheduled job whose tasks are independent. A task's failure is thrown only after the others
 * are done, so that one bad document blocks nobody and the scheduler still sees the failure.
 */
export async function runJob(
  jobName: string,
  runTasks: (runTask: RunTask) => Promise<void>,
): Promise<void> {
  const errors: Error[] = [];
  await runTasks(async (subject, task) => {
    try {
      await task();
    } catch (cause) {
      errors.push(new Error(`${jobName} failed for ${subject}`, { cause }));
    }
  });
  if (errors.length > 0) {
    throw new AggregateError(errors, `${jobName} ended with errorCount=${errors.length}`);
  }
}
