/** Visits a studio's website as a browser without JavaScript does: it keeps the cookie and follows redirects. */
export function siteVisitor(server, { slug }) {
  const home = `${server.url}/s/${slug}`;
  const jar = { setCookie: "", cookie: "" };

  async function request(path: string, init: RequestInit = {}) {
    const url = /^(http|\/s\/)/.test(path) ? new URL(path, server.url).href : home + path;
    const response = await fetch(url, {
      ...init,
      redirect: "manual",
      headers: { cookie: jar.cookie, ...init.headers },
    });
    jar.setCookie = response.headers.get("set-cookie") ?? jar.setCookie;
    jar.cookie = jar.setCookie.split(";")[0];
    const html = await response.text();
    if (response.status === 303) return request(response.headers.get("location"));
    return { url, html, status: response.status, headers: response.headers };
  }

  const get = (path = "") => request(path);
  const post = (path: string, fields = {}, headers = {}) =>
    request(path, { method: "POST", body: new URLSearchParams(fields), headers });

  /** Sends a form that asks for a code, and then the code. */
  async function postWithCode(path: string, fields) {
    await post(path, fields);
    return post(path, { ...fields, step: "check", code: await server.codeFor(fields.email) });
  }

  return { jar, get, post, postWithCode };
}

export const linkIn = (mail) => /https?:\/\/\S+/.exec(mail.text)[0];
