import { describe, expect, it } from 'vitest';
import { setSuspension } from '../moderation/suspension';
import { createClient } from '../testing/client';
import { dumpTables, ENGINES } from '../testing/databases';
import { isPage, nameOf, pathFor, ROUTE_TABLE } from '../testing/route-table';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('permissions on %s', (engine) => {
  const server = useServer(engine);

  it('has every route in its table, and in the OpenAPI description', async () => {
    const routes = server.routes.filter((route) => route.method !== 'HEAD' && !isPage(route));
    expect(routes.map(nameOf).sort()).toEqual(Object.keys(ROUTE_TABLE).sort());
    const { paths } = (await server.guest.get('/openapi.json')).body;
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/, ':$1')}`,
      ),
    );
    expect(described.sort()).toEqual(Object.keys(ROUTE_TABLE).sort());
  });

  it.each(Object.entries(ROUTE_TABLE))('%s', async (route, { statuses, suspended, call }) => {
    const [method, pattern] = route.split(' ');
    const found = [];
    for (const who of ['guest', 'owner', 'explorer', 'naturalist', 'moderator', 'suspended']) {
      const owner = await server.signIn();
      const caller =
        { guest: server.guest, owner, suspended: owner }[who] ??
        (await server.signIn({ role: who }));
      const request = (await call?.({ server, owner })) ?? {};
      if (who === 'suspended') await setSuspension(server.context, owner.id, { suspended: true });
      const before = await dumpTables(server.context.db);
      const { status, body } = await caller.send(method, pathFor(pattern, request), request.body);
      if (status >= 400) expect(await dumpTables(server.context.db)).toEqual(before);
      found.push(status === 403 && body.code === 'suspended' ? 'suspended' : status);
    }
    expect(found).toEqual([
      ...statuses,
      suspended ?? (method === 'GET' ? statuses[1] : 'suspended'),
    ]);
  });

  it('refuses an unknown token on every route that looks at tokens', async () => {
    const stranger = createClient(server.url, 'unknown');
    for (const { method, url, config } of server.routes) {
      if (config?.access === 'anonymous') continue;
      expect((await stranger.send(method, pathFor(url, {}))).status, `${method} ${url}`).toBe(401);
    }
  });
});
