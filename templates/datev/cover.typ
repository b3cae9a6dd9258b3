#import "/report.typ": *
#let d = json(bytes(sys.inputs.data))
#show: report.with(title: "Buchungsdaten für DATEV", subtitle: d.period, business: d.business, date: d.today)

#facts(d.facts)

#v(3mm)
#note[#enum(..d.steps.map(step => [#step]))]

#show table: set text(size: 8.5pt)
#set table.cell(inset: (x: 2mm, y: 1.5mm))

#for part in d.parts [
  = #part.title
  #if part.intro != none { block(sticky: true, text(fill: muted, part.intro)) }
  #listing(
    columns: range(part.head.len()).map(index => if index == 1 { 1fr } else { auto }),
    align: (x, _) => if x < part.textColumns { left } else { right },
    head: part.head,
    rows: part.rows,
    total: part.total,
  )
  #if part.more != none { block(text(fill: muted, part.more)) }
]
