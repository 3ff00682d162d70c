import type { HttpResponse, Uploader, UploadRequest } from "./sync-types"

function readHeaders(request: XMLHttpRequest): Headers {
  const headers = new Headers()
  for (const line of request.getAllResponseHeaders().split("\r\n")) {
    const separatorIndex = line.indexOf(":")
    if (separatorIndex > 0)
      headers.append(line.slice(0, separatorIndex), line.slice(separatorIndex + 1))
  }
  return headers
}

// fetch reports no upload progress.
function postForm(
  form: FormData,
  { url, headers, signal, onProgress }: UploadRequest,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted()
    const request = new XMLHttpRequest()
    request.open("POST", url)
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
    request.upload.addEventListener("progress", ({ loaded, total }) =>
      onProgress(loaded / Math.max(total, 1)),
    )
    request.addEventListener("load", () =>
      resolve({
        status: request.status,
        headers: readHeaders(request),
        body: request.responseText,
      }),
    )
    request.addEventListener("error", () => reject(new Error(`Upload to ${url} failed`)))
    request.addEventListener("abort", () => reject(new Error(`Upload to ${url} was aborted`)))
    signal.addEventListener("abort", () => request.abort())
    request.send(form)
  })
}

export const uploader: Uploader = {
  async upload(request) {
    const { fields, file } = request
    const blob = await (await fetch(file.uri)).blob()
    const form = new FormData()
    for (const [name, value] of Object.entries(fields)) form.append(name, value)
    form.append("file", new Blob([blob], { type: file.mimeType }), file.fileName)
    return postForm(form, request)
  },
}
