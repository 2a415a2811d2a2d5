import type {RuleViolation} from '../../models/ruleError';

export function expectViolation(
  call: Promise<unknown>,
  code: RuleViolation['code'],
  values = {},
) {
  return expect(call).rejects.toMatchObject({
    name: 'RuleError',
    violation: {code, ...values},
  });
}
