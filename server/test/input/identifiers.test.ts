import { describe, expect, it } from 'vitest';
import {
  normalizeAccountNumber,
  normalizeCode,
  normalizeContact,
  normalizeFlightNumber,
  normalizePlate,
} from '../../src/input/identifiers.js';

describe('normalizeCode', () => {
  it.each([
    ['١٢٣٤٥٦', '123456'],
    ['۱۲۳۴۵۶', '123456'],
    [' 123 456 ', '123456'],
    ['123-456', '123456'],
    ['\u200f123\u2066456\u2069', '123456'],
    ['rb 123 456 785 gb', 'RB123456785GB'],
    ['318 c', '318C'],
  ])('converts %j to %s', (input, expected) => {
    expect(normalizeCode(input)).toBe(expected);
  });
});

describe('normalizeContact', () => {
  it.each([
    '050 123 4567',
    '+971 50 123 4567',
    '00971501234567',
    '971501234567',
    '+971 (0) 50-123-4567',
    '٠٥٠١٢٣٤٥٦٧',
  ])('converts %s to E.164', (input) => {
    expect(normalizeContact(input)).toEqual({ channel: 'sms', recipient: '+971501234567' });
  });

  it('accepts a foreign mobile number', () => {
    expect(normalizeContact('+44 7911 123456').recipient).toBe('+447911123456');
  });

  it.each([
    ['noor', 'identifier_invalid'],
    ['050 123', 'mobile_invalid'],
    ['04 123 4567', 'mobile_invalid'],
    ['noor@example', 'email_invalid'],
    ['a@example.com,b@example.com', 'email_invalid'],
    ['a@example.com\r\nBcc: b', 'email_invalid'],
  ])('rejects %j with %s', (input, code) => {
    expect(() => normalizeContact(input)).toThrow(expect.objectContaining({ code }));
  });
});

describe('normalizeAccountNumber', () => {
  it('keeps leading zeros', () => {
    expect(normalizeAccountNumber('fare_card', '036 123-4567')).toBe('0361234567');
  });

  it('converts a telecom number to national format', () => {
    expect(normalizeAccountNumber('telecom_a', '+971 50 123 4567')).toBe('0501234567');
  });
});

describe('normalizePlate', () => {
  it.each([
    ['k48213', 'K 48213'],
    ['K-48213', 'K 48213'],
    ['48213 K', 'K 48213'],
    ['k ٤٨٢١٣', 'K 48213'],
    ['12 48213', '12 48213'],
    ['48213 12', '12 48213'],
    ['48213', '48213'],
  ])('converts %s to %s', (input, expected) => {
    expect(normalizePlate(input)).toBe(expected);
  });

  it.each(['K', 'ABC 123', 'K 123456'])('rejects %s', (input) => {
    expect(() => normalizePlate(input)).toThrow(expect.objectContaining({ code: 'plate_invalid' }));
  });
});

it('removes the leading zeros of a flight number', () => {
  expect(normalizeFlightNumber('ek 001')).toBe('EK1');
});
