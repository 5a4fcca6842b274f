import escape from 'escape-html';
import { DEV_LOGINS } from '../logins.js';
import { page } from '../page.js';

/** Each choice repeats the authorization request with the chosen account added. */
export function accountChooser(request) {
  const linkWith = (extra) => escape(`?${new URLSearchParams({ ...request, ...extra })}`);
  const choices = Object.values(DEV_LOGINS).map(
    ({ about, ...account }) =>
      `<a class="card" href="${linkWith(account)}"><b>${account.name}</b><small>${about}</small></a>`,
  );
  const carried = Object.entries(request).map(
    ([name, value]) => `<input type="hidden" name="${escape(name)}" value="${escape(value)}">`,
  );
  return page(
    'Choose an account',
    `<small>A local stand-in for Google sign-in.</small>${choices.join('')}
    <form class="card">${carried.join('')}
      <label>Name <input name="name" required></label>
      <label>E-mail <input name="email" type="email" required></label>
      <button>Use this account</button>
    </form>
    <a href="${linkWith({ refuse: 'yes' })}">Refuse the sign-in</a>`,
  );
}
