/** A write that breaks a rule of the product. The message is fit to show a person. */
export class RuleViolation extends Error {}
