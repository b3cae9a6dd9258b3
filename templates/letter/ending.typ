// What follows the totals: how to pay, the terms, and the consumer's right of withdrawal.
#import "/style.typ": *

#let bank-details(bank) = grid(
  columns: (auto, 1fr),
  column-gutter: 4mm,
  row-gutter: 2mm,
  ..bank.map(((label, value)) => (text(fill: muted, label), value)).flatten(),
)

#let giro-code(label) = block(fill: white, inset: (bottom: 1.5mm), radius: 1mm, align(center, stack(
  image("/girocode.svg", width: 27mm),
  text(size: 6.5pt, fill: muted, label),
)))

#let payment(sentences, bank, code-label) = if bank == none {
  for sentence in sentences { par(sentence) }
} else {
  set text(size: 9pt)
  block(width: 100%, fill: panel, inset: 3mm, radius: 1.5mm, breakable: false, grid(
    columns: (1fr, auto),
    column-gutter: 5mm,
    align: horizon,
    pad(1mm, stack(
      spacing: 4mm,
      par((bold(sentences.first()), ..sentences.slice(1)).join(linebreak())),
      bank-details(bank),
    )),
    if code-label != none { giro-code(code-label) },
  ))
}

#let subheading(title, accent) = block(above: 7mm, below: 3mm, sticky: true, bold(size: 11pt, fill: accent.text, title))

#let terms(title, paragraphs, accent) = {
  subheading(title, accent)
  set text(size: 8.5pt)
  for paragraph in paragraphs { par(paragraph) }
}

#let withdrawal(notice, accent) = {
  pagebreak(weak: true)
  set text(size: 9pt)
  block(below: 5mm, bold(size: 14pt, fill: accent.text, notice.title))
  for paragraph in notice.paragraphs {
    if paragraph.isHeading { block(sticky: true, bold(paragraph.text)) } else { par(paragraph.text) }
  }
  block(width: 100%, above: 8mm, stroke: hairline, inset: 5mm, radius: 1.5mm, breakable: false, {
    subheading(notice.formTitle, accent)
    caption(par(notice.formHint))
    par(notice.to)
    for blank in notice.blanks {
      block(width: 100%, spacing: 2mm, stroke: (bottom: hairline), inset: (bottom: 6.5mm), blank)
    }
    caption(notice.footnote)
  })
}
