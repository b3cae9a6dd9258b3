#import "/report.typ": *
#let d = json(bytes(sys.inputs.data))
#show: report.with(title: "Fragen an die Steuerkanzlei", subtitle: d.business, business: d.business, date: d.today)

Ich möchte Ihnen meine Buchungen als Buchungsstapel im DATEV-Format übergeben, mit Stammdaten und
verknüpften Belegen. Bitte tragen Sie ein, wie Sie meinen Betrieb führen. Nötig sind nur die ersten drei
Angaben; sonst gilt jeweils die erste Wahl.

#let choice(label) = box[#box(width: 3mm, height: 3mm, stroke: 0.6pt + muted, baseline: 0.4mm)#h(1.6mm)#label#h(5mm)]
#let blank = box(width: 100%, height: 4mm, stroke: (bottom: 0.6pt + muted))

#table(
  columns: (58mm, 1fr),
  align: horizon,
  inset: (x: 0mm, y: 3.3mm),
  stroke: (_, y) => (bottom: hairline),
  ..d.questions.map(((question, choices)) => (
    bold(question),
    if choices.len() == 0 { blank } else { choices.map(choice).join() },
  )).flatten(),
)

= Eigene Konten und vorhandene Debitoren- oder Kreditorennummern
#for _ in range(3) { block(above: 5mm, blank) }
