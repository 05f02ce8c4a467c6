const steps: (() => unknown)[] = [];

afterEach(async () => {
  for (const step of steps.splice(0).reverse()) await step();
});

export function afterThisTest(step: () => unknown) {
  steps.push(step);
}
