/** Lists the acceptance checks among the tests that ran, by number, with their results. */
module.exports = class AcceptanceReporter {
  onRunComplete(_contexts, { testResults }) {
    const lines = testResults
      .flatMap((file) =>
        file.testResults
          .filter(
            ({ title, status }) =>
              title.startsWith('acceptance check') && status !== 'pending',
          )
          .map(
            ({ title, status }) =>
              `${title} (${file.displayName.name}): ${status}`,
          ),
      )
      .sort(new Intl.Collator('en', { numeric: true }).compare);
    if (lines.length > 0) process.stderr.write(`\n${lines.join('\n')}\n`);
  }
};
