#import "/report.typ": *
#let d = json(bytes(sys.inputs.data))
#show: report.with(title: d.title, subtitle: d.seller, business: d.seller, date: d.today)

#note[Ansicht der wichtigsten Angaben einer E-Rechnung. Maßgeblich ist die XML-Datei.]
#facts(d.head)
#listing(columns: (1fr, auto, auto), align: (left, right, right), head: ("Position", "Menge", "Netto"), rows: d.rows)
#facts(d.totals)
