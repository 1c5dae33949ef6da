let clientCount = 0;

/** Each client claims its own address, as if behind the proxy, so rate limits stay apart. */
function allocateIpAddress() {
  clientCount += 1;
  return `198.18.${Math.floor(clientCount / 256) % 256}.${clientCount % 256}`;
}

export function buildUploadForm(purpose, bytes) {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', new Blob([bytes]), 'upload');
  return form;
}

async function readBody(response) {
  const contentType = response.headers.get('content-type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  if (contentType.includes('json') && bytes.length > 0) return JSON.parse(bytes);
  return contentType.includes('text') ? bytes.toString() : bytes;
}

/**
 * `send` resolves to `{status, headers, body, code}`, where `code` is a refusal's. The verbs resolve
 * to the body, and reject with an error that has `status`, `code` and the refusal's details.
 */
export function createHttpClient(server, token, ipAddress = allocateIpAddress()) {
  async function send(method, path, payload, headers = {}) {
    const isJson =
      payload !== undefined && !(payload instanceof FormData || payload instanceof URLSearchParams);
    const response = await fetch(new URL(path, server.url), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(payload) : payload,
      headers: {
        'x-forwarded-for': ipAddress,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const body = await readBody(response);
    return { status: response.status, headers: response.headers, body, code: body.error?.code };
  }

  const createVerb = method => async (path, payload) => {
    const { status, body } = await send(method, path, payload);
    if (status < 400) return body;
    const error = new Error(`${method} ${path} answered ${status} ${JSON.stringify(body.error)}`);
    throw Object.assign(error, { status, ...body.error });
  };

  return {
    token,
    send,
    get: createVerb('GET'),
    post: createVerb('POST'),
    put: createVerb('PUT'),
    patch: createVerb('PATCH'),
    delete: createVerb('DELETE'),
    submitForm: (path, fields = {}) => send('POST', path, new URLSearchParams(fields)),

    async upload(purpose, bytes) {
      return (await createVerb('POST')('/media', buildUploadForm(purpose, bytes))).key;
    },
  };
}
