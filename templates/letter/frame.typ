// What surrounds a letter's text. The measures are those of DIN 5008, form B.
#import "/style.typ": *

// Two folds and the punch mark.
#let marks(draft) = {
  for (down, length) in ((105mm, 3mm), (148.5mm, 5mm), (210mm, 3mm)) {
    place(top + left, dx: 5mm, dy: down, line(length: length, stroke: 0.3pt + muted))
  }
  if draft != none { rotate(-35deg, bold(size: 88pt, fill: rgb("#ECEDEE"), upper(draft))) }
}

#let running-head(name, title) = context if here().page() > 1 {
  caption(grid(columns: (1fr, auto), gutter: 8mm, name, title))
}

// From the footer's rule to the edge of the paper. Counted generously, since measuring is slow.
#let footer-height(columns) = {
  let per-line = 128 / columns.len()
  let count(lines) = lines.map(line => calc.ceil(line.clusters().len() / per-line)).sum()
  calc.max(..columns.map(count)) * 3mm + 11mm
}

#let footer(columns, accent) = place(bottom + left, dx: 25mm, block(
  width: 165mm,
  height: footer-height(columns),
  stroke: (top: 0.6pt + accent.rule),
  inset: (top: 2.5mm),
  {
    set align(top)
    set text(size: 6.5pt, fill: muted)
    set par(leading: 0.55em)
    grid(columns: columns.map(_ => 1fr), column-gutter: 2mm, ..columns.map(lines => lines.join("\n")))
  },
))

// The window of an envelope shows 45 mm to 90 mm from the top; the address starts at 62.7 mm.
#let address-field(sender, recipient) = {
  let is-long = recipient.len() > 4 or recipient.any(line => line.clusters().len() > 42)
  block(height: 15.5mm, below: 2.7mm, align(bottom, text(size: 6.5pt, fill: muted, sender.map(box).join(" · "))))
  set text(size: if is-long { 9pt } else { 10.5pt })
  par(leading: 0.55em, recipient.join("\n"))
}

#let info-block(info) = pad(top: 5mm, grid(
  columns: (auto, 1fr),
  align: (left, right),
  column-gutter: 3mm,
  row-gutter: 2.3mm,
  ..info.map(((label, value)) => (text(size: 8.5pt, fill: muted, label), text(size: 8.5pt, value))).flatten(),
))

#let letterhead(sender, recipient, info, has-logo, accent) = {
  let name = sender.first()
  place(top, dy: -11mm, block(width: 100%, height: 24mm, grid(
    columns: (1fr, auto),
    rows: 100%,
    column-gutter: 8mm,
    align: (left + horizon, right + horizon),
    bold(size: if name.clusters().len() > 50 { 11pt } else { 14pt }, fill: accent.text, name),
    if has-logo { context {
      let tall = image("/logo.png", height: 22mm)
      if measure(tall).width > 60mm { image("/logo.png", width: 60mm) } else { tall }
    } },
  )))
  block(inset: (top: 20mm), below: 0mm, grid(
    columns: (80mm, 20mm, 65mm),
    pad(bottom: 8mm, address-field(sender, recipient)),
    block(height: 53.5mm),
    pad(bottom: 8mm, info-block(info)),
  ))
}
