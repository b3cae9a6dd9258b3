// A business letter after DIN 5008, form B. `view.ts` words everything that it prints.
#import "/style.typ": *
#import "frame.typ": footer, footer-height, letterhead, marks, running-head
#import "lines.typ": line-table, totals
#import "ending.typ": payment, terms, withdrawal

#let view = json(bytes(sys.inputs.data))
#let accent = (rule: rgb(view.accent.rule), text: rgb(view.accent.text))

#show: base.with(title: view.title, author: view.sender.first(), date: view.date, lang: view.language)

#set page(
  paper: "a4",
  margin: (left: 25mm, right: 20mm, top: 25mm, bottom: footer-height(view.footer) + 9mm),
  header: running-head(view.sender.first(), view.title),
  footer-descent: 4mm,
  footer: align(right, caption(page-number(view.labels.page))),
  background: { marks(view.draft); footer(view.footer, accent) },
)

#{
  letterhead(view.sender, view.recipient, view.info, "logo.png" in view.files, accent)
  block(above: 0mm, below: 6mm, stack(
    spacing: 3.5mm,
    bold(size: 17pt, fill: accent.text, view.title),
    ..if view.subject != none { (bold(size: 11pt, view.subject),) },
    ..if view.references != () { (text(fill: muted, view.references.join("\n")),) },
  ))
  for paragraph in view.intro { par(paragraph) }
  if view.rows != () { block(above: 6mm, below: 0mm, line-table(view.columns, view.rows, accent)) }
  totals(view.totals, accent)
  for note in view.taxNotes { par(bold(note)) }
  if view.statements != () { par(view.statements.join(" ")) }
  payment(view.payment, view.bank, if "girocode.svg" in view.files { view.labels.scan })
  for paragraph in view.closing { par(paragraph) }
  if view.smallPrint != () { caption(par(view.smallPrint.join(" "))) }
  if view.terms != () { terms(view.labels.terms, view.terms, accent) }
  if view.withdrawal != none { withdrawal(view.withdrawal, accent) }
}
