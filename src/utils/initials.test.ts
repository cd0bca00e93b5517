import { getInitials } from './initials';

test.each([
  ['Coastline Education Trust', 'CE'],
  ['  juniper  ', 'J'],
  ['🌟 Youth & Skills', 'YS'],
  ['کوسٹ لائن', 'ک'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
