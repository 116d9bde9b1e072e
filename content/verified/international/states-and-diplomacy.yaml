18-007:
  sheet: d9dd60f81c43f1f1
  solvedBy: [model-23a, model-23b]
  item: 11360929ef5e99dd
  readBy: model-23a
  readOn: 2027-01-08
18-008:
  sheet: 0bae8a4e7ed91a9d
  solvedBy: [model-23a, model-23b]
  item: 8d416f136e7351f1
  readBy: model-23a
  readOn: 2027-01-08
18-009:
  articles:
    vcdr/37: d07dc03c6e48a7a0
    vcdr/31: 6f99406b5511b581
    vcdr/32: 3e5aed44106e652c
  sheet: 93b150f00dfafac7
  solvedBy: [model-audit-a6]
  fault: 'language: the last sentence of the explanation ("Kaza tatil yolunda olduğundan Pavel ... cezai yönden yargılanamaz") gives the holiday trip as the reason for criminal immunity; under VDİS 37/2 it explains only why the civil action can be heard.'
18-010:
  articles:
    vcdr/39: 0fe34600a2ee0677
    vcdr/29: 754361f1527411f0
    vcdr/9: 609eebe84a37ff1d
    vcdr/1: 4baf7f424c68a8ca
  sheet: 5fc493e41fdfd3d4
  solvedBy: [model-23a]
  item: 371272be2d095b0c
  readBy: model-23b
  readOn: 2027-01-08
18-q03:
  item: 768ba544715eeb27
  readBy: model-23b
  readOn: 2027-01-08
18-q04:
  articles:
    vcdr/31: 6f99406b5511b581
    vcdr/29: 754361f1527411f0
    vcdr/1: 4baf7f424c68a8ca
    vcdr/32: 3e5aed44106e652c
    vcdr/38: e2e25e567fb68067
    vcdr/39: 0fe34600a2ee0677
  item: 1cfce57571ae8663
  readBy: model-c3
  readOn: 2027-01-08
