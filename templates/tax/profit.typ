#import "/report.typ": *

#let d = json(bytes(sys.inputs.data))
#show: report.with(title: d.title, subtitle: d.subtitle, business: d.business, date: d.today)

#facts(d.facts)

#for section in d.sections [
  = #section.title
  #listing(
    columns: (14mm, 14mm, 1fr, 32mm),
    align: (left, left, left, right),
    head: d.head,
    rows: section.rows,
    total: section.total,
  )
]

#for text in d.notes { note(text) }

#if d.months.rows.len() > 0 { block(breakable: false)[
  = #d.months.title
  #listing(
    columns: (1fr, 32mm, 32mm, 32mm),
    align: (left, right, right, right),
    head: d.months.head,
    rows: d.months.rows,
  )
] }
