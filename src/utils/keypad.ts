import { CURRENCIES, type CurrencyCode } from '@daytile/domain/currencies';
import { MAX_AMOUNT } from '@daytile/domain/limits';
import {
  type AmountErrorCode,
  fromMinorUnits,
  roundAmount,
  toMinorUnits,
} from '@daytile/domain/money';

import { formatDecimal, type NumberSeparators } from './format-money';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '000';
type OperatorKey = '+' | '-';

export type KeypadKey = DigitKey | OperatorKey | '.' | 'backspace' | 'clear';

export interface KeypadState {
  /** The typed text, such as "4500+300" or "12."; the separator is "." in every locale. */
  expression: string;
  /** True while `expression` is a given value, which the first digit replaces. */
  isPrefilled: boolean;
  /** Why the last key, or the last attempt to submit, was rejected. */
  error: AmountErrorCode | null;
}

export interface KeypadTerm {
  operator: OperatorKey;
  /** Empty after a trailing operator. */
  operand: string;
}

export interface OperandLimits {
  maxIntegerDigitCount: number;
  maxFractionDigitCount: number;
}

export const RATE_LIMITS: OperandLimits = { maxIntegerDigitCount: 7, maxFractionDigitCount: 10 };

export function getAmountLimits(currency: CurrencyCode): OperandLimits {
  return {
    maxIntegerDigitCount: MAX_AMOUNT.length,
    maxFractionDigitCount: CURRENCIES[currency].decimalCount,
  };
}

export function isOperatorKey(key: KeypadKey): key is OperatorKey {
  return key === '+' || key === '-';
}

export function createKeypadState(value: string | null = null): KeypadState {
  return { expression: value ?? '', isPrefilled: value !== null, error: null };
}

export function applyKey(state: KeypadState, key: KeypadKey, limits: OperandLimits): KeypadState {
  const expression = editExpression(state, key);
  const error = findOperandError(getLastOperand(expression), limits);
  return error ? { ...state, error } : { expression, isPrefilled: false, error: null };
}

export function parseTerms(expression: string): KeypadTerm[] {
  return expression.split(/(?=[+-])/).map((term) => ({
    operator: term.startsWith('-') ? '-' : '+',
    operand: term.replace(/^[+-]/, ''),
  }));
}

export function formatExpression(expression: string, separators: NumberSeparators): string {
  return expression
    .replace(/[\d.]+/g, (operand) => formatDecimal(operand, separators))
    .replaceAll('+', ' + ')
    .replaceAll('-', ' − ');
}

/** The canonical amount; it can be zero, negative or above `MAX_AMOUNT`. */
export function evaluateExpression(expression: string, currency: CurrencyCode): string {
  const total = parseTerms(expression).reduce((sum, { operator, operand }) => {
    const minorUnits = toMinorUnits(operand, currency);
    return operator === '+' ? sum + minorUnits : sum - minorUnits;
  }, 0n);
  return fromMinorUnits(total, currency);
}

/** Rounds the result when `to` has fewer decimals than were typed, so that the saved amount is shown. */
export function adaptToCurrency(
  state: KeypadState,
  from: CurrencyCode,
  to: CurrencyCode,
): KeypadState {
  const limits = getAmountLimits(to);
  const isValid = parseTerms(state.expression).every(
    ({ operand }) => findOperandError(operand, limits) === null,
  );
  if (isValid) return { ...state, error: null };
  return createKeypadState(roundAmount(evaluateExpression(state.expression, from), to));
}

function editExpression({ expression, isPrefilled }: KeypadState, key: KeypadKey): string {
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return expression.slice(0, -1);
    case '+':
    case '-':
      return expression === '' ? '' : expression.replace(/[.+-]$/, '') + key;
    case '.':
      return appendSeparator(isPrefilled ? '' : expression);
    default:
      return appendDigits(isPrefilled ? '' : expression, key);
  }
}

function appendSeparator(expression: string): string {
  const operand = getLastOperand(expression);
  if (operand.includes('.')) return expression;
  return expression + (operand === '' ? '0.' : '.');
}

function appendDigits(expression: string, digits: DigitKey): string {
  const operand = getLastOperand(expression);
  const precedingText = expression.slice(0, expression.length - operand.length);
  return precedingText + (operand + digits).replace(/^0+(?=\d)/, '');
}

function getLastOperand(expression: string): string {
  return expression.replace(/^.*[+-]/, '');
}

function findOperandError(operand: string, limits: OperandLimits): AmountErrorCode | null {
  const [integerDigits = '', fractionDigits] = operand.split('.');
  if (integerDigits.length > limits.maxIntegerDigitCount) return 'amount_range';
  if (fractionDigits === undefined) return null;
  const isTooPrecise = Math.max(fractionDigits.length, 1) > limits.maxFractionDigitCount;
  return isTooPrecise ? 'amount_precision' : null;
}
