import { basePath } from '@platform/basePath';
import { destinationOf, linkTo } from './links';
import { allRoutes, routesFor } from './routeTable';

jest.mock('@platform/basePath');

describe.each(['/', '/office/ecm/'])('below %s', base => {
  beforeEach(() => jest.mocked(basePath).mockReturnValue(base));

  test("every route's address leads back to it", () => {
    for (const [name, { path }] of Object.entries(allRoutes)) {
      const params = Object.fromEntries(
        [...path.matchAll(/:(\w+)/g)].map(([, key]) => [key, `ä ${key}`]),
      );
      const link = linkTo({ name, params }, allRoutes);
      expect(link.startsWith(base)).toBe(true);
      const found = destinationOf(`https://office.example${link}`, allRoutes);
      expect({ name: found?.name, params: { ...found?.params } }).toEqual({ name, params });
    }
  });

  test('a code travels in the fragment, never in the query', () => {
    const invitation = { name: 'Invitation', params: { code: 'AB12-CD34' } };
    expect(linkTo(invitation, allRoutes)).toBe(`${base}invite#AB12-CD34`);
    expect(destinationOf(`https://office.example${base}invite#AB12-CD34`, allRoutes)).toEqual(
      invitation,
    );
  });
});

test('an app link carries its address and code', () => {
  jest.mocked(basePath).mockReturnValue('/');
  expect(destinationOf('ecm://invite?address=https%3A%2F%2Fa.example%2Fx#AB12', allRoutes)).toEqual(
    {
      name: 'Invitation',
      params: { address: 'https://a.example/x', code: 'AB12' },
    },
  );
});

test.each(['ecm://users', 'ecm://nowhere', 'ecm://invite#%E0%A4%A'])(
  '%s opens nothing for a member',
  link => {
    expect(destinationOf(link, routesFor('member'))).toBeUndefined();
  },
);
