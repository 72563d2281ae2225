import type { CompanyProfile } from '../../domain/company/types';
import type { Customer } from '../../domain/visit/types';
import { html, type Html } from '../html';
import { renderFacts, renderImage, renderParagraphs, renderUserText, type Fact } from './elements';

/** Without a logo, the company's name takes its place. */
export function renderLetterhead(company: CompanyProfile, logoUri: string | undefined): Html {
  const contactLine = [company.phone, company.email].filter(Boolean).join(' · ');
  return html`<header class="letterhead row">
    <div class="brand">${logoUri ? renderImage(logoUri, 'Company logo') : renderUserText(company.name)}</div>
    <div class="contact">
      ${logoUri ? html`<b class="company">${renderUserText(company.name)}</b>` : null}
      <div class="muted">${renderParagraphs([company.address, contactLine])}</div>
    </div>
  </header>`;
}

export function renderTitle(title: string, subtitle: string, facts: readonly Fact[]): Html {
  return html`<div class="title row">
    <div>
      <h1>${title}</h1>
      <p class="muted">${subtitle}</p>
    </div>
    ${renderFacts(facts.map(([label, value]) => [label, html`<b>${value}</b>`]))}
  </div>`;
}

export function renderDraftNotice(message: string): Html {
  return html`<p class="draft"><b>Draft.</b> ${message}</p>`;
}

export function renderCustomer(customer: Customer): Html {
  const facts: Fact[] = [['Prepared for', html`<b>${renderUserText(customer.customerName)}</b>`]];
  const site = renderParagraphs([customer.siteAddress]);
  const contact = renderParagraphs([customer.customerPhone, customer.customerEmail]);
  if (site.length > 0) facts.push(['Site', site]);
  if (contact.length > 0) facts.push(['Contact', contact]);
  return html`<div class="panel">${renderFacts(facts)}</div>`;
}

export function renderFooter(company: CompanyProfile): Html | null {
  const paragraphs = renderParagraphs([company.footerText, company.registrationNumbers]);
  return paragraphs.length > 0 ? html`<footer class="small">${paragraphs}</footer>` : null;
}
