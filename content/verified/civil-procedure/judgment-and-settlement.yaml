08-060:
  articles:
    6100/310: 74b95bd5bb2d0867
  sheet: d1a4b5b56c3935fd
  solvedBy: [model-12a]
  item: e234db44c61b52ae
  readBy: model-m4
  readOn: 2027-01-09
08-061:
  articles:
    6100/305/A: 7cb440608aa91327
    6100/305: 350904b31f813b40
    6100/304: 7e071c8479fef191
    6100/375: fd5266df1f259b3a
  sheet: 3824c5a2dbac8e27
  solvedBy: [model-12a]
  item: 4210a263892ba61f
  readBy: model-12a
  readOn: 2027-01-08
08-062:
  articles:
    6100/303: 5b031584d098b078
  sheet: 1733aed683557de7
  solvedBy: [model-12a]
  item: 02547b4a0fdd7b53
  readBy: model-12b
  readOn: 2027-01-08
08-063:
  articles:
    6100/309: 31c45ed8f413d160
    6100/313: e5ab9b677435a2bd
    6100/311: 6ca3dcc49ae09b15
  sheet: 1d1247aa14475c4f
  solvedBy: [model-12a]
  item: 7aa897cbbbf23521
  readBy: model-12a
  readOn: 2027-01-08
08-129:
  articles:
    6100/312: 3f5f837bbfee6f03
  sheet: 44179070954605f1
  solvedBy: [model-audit-b4]
  item: e051b143a2041326
  readBy: model-audit-b4
  readOn: 2027-01-09
08-130:
  articles:
    6100/315: 4479acecf4b48dd5
    6100/313: e5ab9b677435a2bd
  sheet: 652247236fa0a261
  solvedBy: [model-r12]
  item: 54ed6634e4b6a6c0
  readBy: model-s12
  readOn: 2027-01-09
08-131:
  articles:
    6100/299: 0a4c9fa1f1761ca5
    6100/298: 1cbe59d46664a3cc
  sheet: c65410f063b6f4b6
  solvedBy: [model-r12]
  item: 4b145fe34678df97
  readBy: model-r12
  readOn: 2027-01-09
08-132:
  articles:
    6100/306: effc17c82f7649ea
    6100/305: 350904b31f813b40
  sheet: ef99d3ca616ccaa8
  solvedBy: [model-audit-b4]
  item: f03664c02f5833cc
  readBy: model-audit-b4
  readOn: 2027-01-09
08-d23:
  articles:
    6100/294: a4d428d35cdbe309
    6100/298: 1cbe59d46664a3cc
  item: 69c4f6391bc91ba4
  readBy: model-12b
  readOn: 2027-01-08
08-d24:
  articles:
    6100/305/A: 7cb440608aa91327
    6100/305: 350904b31f813b40
  item: f24f95d4aa4b6fe9
  readBy: model-12b
  readOn: 2027-01-08
08-q23:
  articles:
    6100/303: 5b031584d098b078
  item: a598c2647e1dac87
  readBy: model-12b
  readOn: 2027-01-08
08-q24:
  articles:
    6100/308: 29ac75689219f875
    6100/309: 31c45ed8f413d160
    6100/310: 74b95bd5bb2d0867
    6100/311: 6ca3dcc49ae09b15
    6100/312: 3f5f837bbfee6f03
    6100/313: e5ab9b677435a2bd
    6100/314: 2674f435145c37dc
    6100/315: 4479acecf4b48dd5
  item: 793bb5c5a2fd54da
  readBy: model-m4
  readOn: 2027-01-09
