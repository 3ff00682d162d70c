import { MAX_ADDRESS_LENGTH } from "@wythe/domain/addresses"
import { ACCEPTED_MIME_TYPES } from "@wythe/domain/attachments"
import { MAX_LEAD_NAME_LENGTH, MAX_WORK_REQUEST_LENGTH } from "@wythe/domain/leads"
import { formatPhoneNumber, normalizePhoneNumber } from "@wythe/domain/phone"
import { Eta } from "eta"

import type { LinkedCompany } from "./link-service"
import { type FormErrors, type FormValues, MAX_QUOTE_PHOTO_COUNT } from "./schemas"
import { STYLESHEET } from "./stylesheet"

// `<%= %>` escapes its value. `<%~ %>` does not, and takes only markup from this module.
const eta = new Eta()

eta.loadTemplate(
  "@page",
  `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title><%= it.title %></title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <% if (it.company) { %>
  <header>
    <% if (it.company.logoAttachmentId) { %>
    <img class="logo" src="<%= it.company.formPath %>/logo" alt="">
    <% } else { %>
    <span class="monogram" aria-hidden="true"><%= [...it.company.name][0] %></span>
    <% } %>
    <div>
      <strong><%= it.company.name %></strong>
      <% if (it.company.licenseNumber) { %><small>License <%= it.company.licenseNumber %></small><% } %>
    </div>
  </header>
  <% } %>
  <main><%~ it.body %></main>
  <% if (it.phoneE164) { %>
  <footer>Prefer to talk? <a href="tel:<%= it.phoneE164 %>">Call <%= it.phoneLabel %></a></footer>
  <% } %>
</body>
</html>`,
)

eta.loadTemplate(
  "@field",
  `<% const error = it.errors[it.name], value = it.values[it.name] %>
<% const attributes = it.attributes + (error ? ' aria-invalid="true" aria-describedby="' + it.name + '-error"' : "") %>
<div class="field">
  <label for="<%= it.name %>"><%= it.label %><% if (it.isOptional) { %> <span>Optional</span><% } %></label>
  <% if (it.isMultiline) { %>
  <textarea id="<%= it.name %>" name="<%= it.name %>" <%~ attributes %>><%= value %></textarea>
  <% } else { %>
  <input id="<%= it.name %>" name="<%= it.name %>" value="<%= value ?? "" %>" <%~ attributes %>>
  <% } %>
  <% if (error) { %><p class="error" id="<%= it.name %>-error"><%= error %></p><% } %>
</div>`,
)

eta.loadTemplate(
  "@form",
  `<% layout("@page") %>
<h1>Request a quote</h1>
<p class="lead">Tell us about the job. We’ll be in touch.</p>
<% if (Object.keys(it.errors).length > 0) { %>
<p class="alert" role="alert">
  <strong>Your request was not sent.</strong>
  <%= it.errors.form ?? "Fix what is marked below." %> If you added photos, choose them again.
</p>
<% } %>
<form method="post" action="<%= it.company.formPath %>" enctype="multipart/form-data">
  <input type="hidden" name="submissionId" value="<%= it.values.submissionId %>">
  <div hidden><label>Leave this empty <input name="referenceCode" autocomplete="off"></label></div>
  <%~ include("@field", { name: "name", label: "Your name",
    attributes: 'required autocomplete="name" autocapitalize="words" maxlength="${MAX_LEAD_NAME_LENGTH}"' }) %>
  <%~ include("@field", { name: "phone", label: "Phone",
    attributes: 'required type="tel" autocomplete="tel" minlength="10" maxlength="100"' }) %>
  <label class="consent">
    <input type="checkbox" name="textConsent" <%= it.values.textConsent ? "checked" : "" %>>
    <span><%= it.company.name %> may text me about this request.
      <small>Message and data rates may apply. Reply STOP to opt out.</small></span>
  </label>
  <%~ include("@field", { name: "email", label: "Email", isOptional: true,
    attributes: 'type="email" autocomplete="email" maxlength="254"' }) %>
  <%~ include("@field", { name: "address", label: "Job address", isOptional: true,
    attributes: 'autocomplete="street-address" placeholder="Street, town and ZIP" maxlength="${MAX_ADDRESS_LENGTH}"' }) %>
  <%~ include("@field", { name: "workRequest", label: "What needs doing?", isOptional: true, isMultiline: true,
    attributes: 'rows="4" placeholder="Crumbling chimney mortar, loose front steps…" maxlength="${MAX_WORK_REQUEST_LENGTH}"' }) %>
  <%~ include("@field", { name: "photos", label: "Photos, up to ${MAX_QUOTE_PHOTO_COUNT}", isOptional: true,
    attributes: 'type="file" multiple accept="${ACCEPTED_MIME_TYPES.photo.join(",")}"' }) %>
  <button>Send request</button>
</form>`,
)

eta.loadTemplate(
  "@sent",
  `<% layout("@page") %>
<section class="outcome">
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m7 12.5 3.5 3.5 6.5-7.5"/></svg>
  <h1>Request sent</h1>
  <p class="lead">Thank you. <%= it.company.name %> has your request and will be in touch.</p>
</section>`,
)

eta.loadTemplate(
  "@inactive",
  `<% layout("@page") %>
<section class="outcome">
  <h1>This link is no longer active</h1>
  <p class="lead">Ask your contractor for their current quote-request link.</p>
</section>`,
)

function renderCompanyPage(
  templateName: string,
  title: string,
  company: LinkedCompany,
  data = {},
): string {
  const phoneE164 = normalizePhoneNumber(company.phone ?? "")
  return eta.render(templateName, {
    ...data,
    title: `${title} · ${company.name}`,
    company,
    phoneE164,
    phoneLabel: phoneE164 && formatPhoneNumber(phoneE164),
  })
}

export function renderFormPage(
  company: LinkedCompany,
  values: FormValues,
  errors: FormErrors,
): string {
  return renderCompanyPage("@form", "Request a quote", company, { values, errors })
}

/** Holds nothing of the request, so that it cannot tell whether a phone number was known. */
export function renderSentPage(company: LinkedCompany): string {
  return renderCompanyPage("@sent", "Request sent", company)
}

export function renderInactivePage(): string {
  return eta.render("@inactive", { title: "This link is no longer active" })
}
