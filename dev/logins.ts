import type { Http } from '@services/http';

export interface Login {
  subject: string;
  name: string;
}

/** The demo's people that the sign-in screen offers. */
export const logins = {
  admin: { subject: 'demo-admin', name: 'Demo Admin' },
  planner: { subject: 'demo-planner', name: 'Demo Planner' },
  field: { subject: 'demo-operator', name: 'Demo Operator' },
  inspector: { subject: 'demo-inspector', name: 'Demo Inspector' },
  customerAdmin: { subject: 'demo-buyer', name: 'Demo Buyer' },
} satisfies Record<string, Login>;

export async function fetchIdToken(http: Http, login: Login) {
  const { data } = await http.call<{ idToken: string }>({
    method: 'POST',
    url: '/dev/id-token',
    data: login,
  });
  return data.idToken;
}
