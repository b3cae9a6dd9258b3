#import "/report.typ": *
#let d = json(bytes(sys.inputs.data))
#show: report.with(title: "Stundennachweis", subtitle: d.period, business: d.business + " · Stundennachweis " + d.period, date: d.today)

#if d.pages.len() == 0 [In diesem Monat sind keine Stunden erfasst.]

#for (index, person) in d.pages.enumerate() {
  if index > 0 { pagebreak() }
  heading(person.name)
  facts(person.facts)
  listing(
    columns: (auto, auto, auto, auto, auto, auto, 1fr),
    align: (left, right, right, right, right, left, left),
    head: ("Tag", "Beginn", "Ende", "Pause", "Dauer", "Erfasst am", "Notiz"),
    rows: person.rows,
    total: person.total,
  )
}
