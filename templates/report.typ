// The look of reports: `#import "/report.typ": *`, then `#show: report.with(title: …, date: …)`.
#import "/style.typ": *

#let accent = rgb("#0D3B66")

#let report(title: "", subtitle: none, business: "", date: none, lang: "de", flipped: false, body) = {
  show: base.with(title: title, date: date, lang: lang)
  let pages = if lang == "de" { "Seite {page} von {pages}" } else { "Page {page} of {pages}" }
  set page(
    paper: "a4",
    flipped: flipped,
    margin: (x: 20mm, top: 20mm, bottom: 24mm),
    footer: caption(grid(columns: (1fr, auto), gutter: 8mm, business, page-number(pages))),
  )
  show heading: set text(size: 11pt, fill: accent)
  show heading: set block(above: 1.8em, below: 0.9em)
  block(width: 100%, stroke: (bottom: 1pt + accent), inset: (bottom: 4mm), below: 6mm, {
    bold(size: 17pt, fill: accent, title)
    if subtitle != none { block(above: 3mm, text(fill: muted, subtitle)) }
  })
  body
}

// Labels beside their values: `facts((("Zeitraum", "März 2027"), …))`.
#let facts(pairs) = grid(
  columns: (auto, 1fr),
  column-gutter: 8mm,
  row-gutter: 2.6mm,
  ..pairs.map(((label, value)) => (text(fill: muted, label), [#value])).flatten(),
)

// A table whose head repeats on each page. `rows` is a list of lists; `total` is a bold last row.
#let listing(columns: (), align: start, head: (), rows: (), total: none) = table(
  columns: columns,
  align: align,
  inset: (x: 2mm, y: 2.2mm),
  stroke: (_, y) => (bottom: if y == 0 { 1pt + accent } else { hairline }),
  fill: (_, y) => if y == 0 { panel },
  table.header(..head.map(label => bold(size: 8pt, fill: accent, label))),
  ..rows.flatten().map(cell => [#cell]),
  ..if total != none { total.map(cell => bold([#cell])) },
)

#let note(body) = block(width: 100%, fill: panel, inset: 3.5mm, radius: 1.5mm, body)
