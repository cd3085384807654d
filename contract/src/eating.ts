export const EATING_CAUTION = 'No answer here makes anything safe to eat.';

const EATING =
  /\b(eat(s|en|ing|able)?|ate|(in)?edib\w+|forag\w+|cook(s|ed|ing)?|tast(e|es|ed|ing|y)|delicious|recipes?|snack\w*|nibbl\w+|chew\w*|consum(e|ed|ing)|swallow(ed|ing)|poisonous|(non)?toxic)\b/i;

export const speaksOfEating = (text: string): boolean => EATING.test(text);
