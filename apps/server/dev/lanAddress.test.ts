import { getLanAddress, getLanOrigin } from './lanAddress';

test('keeps the address that a phone used', () => {
  expect(getLanOrigin('http://192.168.1.20:3000/tables')).toBe('http://192.168.1.20:3000');
});

test('replaces a loopback address with the LAN address', () => {
  expect(getLanOrigin('http://127.0.0.1:3000/tables')).toBe(`http://${getLanAddress()}:3000`);
});
