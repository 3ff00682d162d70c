const LOG_REFRESH_INTERVAL_MS = 2000

async function submitForm(form) {
  const response = await fetch(form.getAttribute("action"), {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(Object.fromEntries(new FormData(form))),
  })
  if (response.ok) location.reload()
  else form.querySelector("output").value = (await response.json()).detail
}

/** Replaces only the log, so that text typed into a form stays. */
async function refreshLog() {
  const html = await (await fetch(location.href)).text()
  const newLog = new DOMParser().parseFromString(html, "text/html").getElementById("log")
  const log = document.getElementById("log")
  if (log && !log.isEqualNode(newLog)) log.replaceWith(newLog)
}

for (const form of document.forms) {
  form.addEventListener("submitOnChange" in form.dataset ? "change" : "submit", (event) => {
    event.preventDefault()
    void submitForm(form)
  })
}
setInterval(() => void refreshLog(), LOG_REFRESH_INTERVAL_MS)
