// The table of lines and the totals under it.
#import "/style.typ": *

#let describe(row, accent) = {
  if row.tag != "" { bold(size: 7.5pt, fill: accent.text, row.tag) + linebreak() }
  row.text
  for detail in (row.description, row.discount) {
    if detail != "" { linebreak() + caption(detail) }
  }
}

// A row stays on one page unless it is too long to be moved whole.
#let is-long(row) = {
  let words = row.text + row.description
  words.len() > 700 or words.matches("\n").len() > 14
}

#let cells(row, has-vat, accent) = {
  let count = if has-vat { 6 } else { 5 }
  let text-cell = table.cell.with(breakable: is-long(row))
  if row.kind == "item" {
    let amount = if row.tag == "" { row.amount } else { text(fill: muted, "(" + row.amount + ")") }
    (row.position, text-cell(describe(row, accent)), row.qty, row.price, ..if has-vat { (row.vat,) }, amount)
  } else if row.kind == "text" {
    ("", text-cell(colspan: count - 1, describe(row, accent)))
  } else if row.kind == "sum" {
    (table.cell(colspan: count - 1, align: right, bold(row.text)), bold(row.amount))
  } else {
    let cell = text-cell.with(inset: (top: 4.5mm))
    let heading = (
      cell(bold(fill: accent.text, row.position)),
      cell(colspan: count - 1, describe((..row, text: bold(fill: accent.text, row.text)), accent)),
    )
    // As a header it is never left alone at the foot of a page.
    if is-long(row) { heading } else { (table.header(level: 2, repeat: false, ..heading),) }
  }
}

// Widths come from counting characters: `auto` columns would set every cell twice.
#let line-table(columns, rows, accent) = {
  let has-vat = columns.vat != none
  let width(key, least, most) = {
    let longest = calc.max(..rows.map(row => row.at(key).len()))
    calc.clamp(longest * 1.8 + 4.5, least, most) * 1mm
  }
  let labels = ("position", "text", "qty", "price", "vat", "amount").map(key => columns.at(key))
  set text(size: 9pt)
  table(
    columns: (
      width("position", 10, 20), 1fr, width("qty", 18, 30), width("price", 18, 36),
      ..if has-vat { (12mm,) }, width("amount", 22, 36),
    ),
    align: (x, _) => if x < 2 { left } else { right },
    inset: (x: 1.6mm, y: 2.2mm),
    stroke: (_, y) => (bottom: if y == 0 { 1pt + accent.rule } else { hairline }),
    fill: (_, y) => if y == 0 { panel },
    table.header(..labels.filter(label => label != none).map(bold.with(size: 8pt, fill: accent.text))),
    ..rows.map(row => cells(row, has-vat, accent)).flatten(),
  )
}

#let total-cells(row, accent) = if row.at("isGrand", default: false) {
  let cell = grid.cell.with(fill: panel, stroke: (top: 1pt + accent.rule), inset: (y: 3mm))
  (row.label, row.amount).map(value => cell(bold(size: 11.5pt, fill: accent.text, value)))
} else {
  (row.label + if "detail" in row { linebreak() + caption(row.detail) }, row.amount)
}

#let totals(rows, accent) = align(right, block(
  width: if rows.any(row => row.label.len() > 45) { 135mm } else { 95mm },
  above: 2.5mm,
  below: 6mm,
  breakable: rows.len() > 12,
  grid(
    columns: (1fr, auto),
    align: (left, right),
    inset: (x: 1.6mm, y: 1.7mm),
    ..rows.map(row => total-cells(row, accent)).flatten(),
  ),
))
