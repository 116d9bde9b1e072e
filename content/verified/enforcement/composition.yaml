09-036:
  articles:
    2004/287: 8c66d2559ad5b867
    2004/289: f1d47bf59e7b230f
  sheet: aedd1923094cb1c8
  solvedBy: [model-13a]
  fault: Labelled a case, but the stem grants that the request is well founded and asks only the statutory ceiling, so no fact moves the answer. It is a rule.
09-037:
  articles:
    2004/294: 2f8302df53e3ccc8
    2004/295: 0c63b70cdde4f3eb
    2004/290: 92ade44d1f752cd7
    2004/206: 69eaab8199767620
  sheet: d9e028066908e6ed
  solvedBy: [model-13a]
  item: 13a94b90d7364e1b
  readBy: model-13a
  readOn: 2027-01-08
09-038:
  articles:
    2004/302: 9af484e26cad4fe3
  sheet: 2ebda4ad886decde
  solvedBy: [model-13a]
  item: d8d822ff318cfd15
  readBy: model-13a
  readOn: 2027-01-08
