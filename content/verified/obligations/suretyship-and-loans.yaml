06-070:
  articles:
    6098/583: 1a47c4ce719289e5
  sheet: 84c72f9de70a0261
  solvedBy: [model-08a]
  item: 54e24929097eb0f0
  readBy: model-08a
  readOn: 2027-01-08
06-071:
  articles:
    6098/584: 993dc9aef508e9fa
    6098/603: 543030804b55e7b0
  sheet: e9ff1544d61f45db
  solvedBy: [model-08a]
  item: ddb732dd21319f8b
  readBy: model-08a
  readOn: 2027-01-08
06-072:
  articles:
    6098/586: ac9f15ce6f923769
    6098/585: f54cb9c935ddc855
  sheet: 8fec87d01d90eff5
  solvedBy: [model-08a]
  item: 4f7822ae9da3a82a
  readBy: model-08a
  readOn: 2027-01-08
06-073:
  articles:
    6098/387: f7cd159d780a18cf
    6098/89: 9ba6396dbfb4831a
    6098/12: ef9f11944a581efb
  sheet: e551e5942b56edff
  solvedBy: [model-08a]
  item: cf63e59fa444cd21
  readBy: model-08a
  readOn: 2027-01-08
06-074:
  articles:
    6098/383: ff855887fb664398
    6098/384: 087b87cf4378acbf
  sheet: f32300f19be61a55
  solvedBy: [model-08a]
  item: d0732a37cdc2f939
  readBy: model-08a
  readOn: 2027-01-08
06-140:
  articles:
    6098/598: 7a42e2b179a05c07
  sheet: 4d0fecdd92e85273
  solvedBy: [model-r08]
  item: 09d01e8b2f05e5a0
  readBy: model-r08
  readOn: 2027-01-09
06-141:
  articles:
    6098/589: a56115bc01158a82
  sheet: 5448f446803f1ddd
  solvedBy: [model-s08]
  item: 0992d86b4d26051b
  readBy: model-s08
  readOn: 2027-01-09
06-142:
  articles:
    6098/576: 3219515f9455111a
    6098/578: e9f6be09c12d9bc7
    6098/579: b21dce059080919f
  sheet: f5829f80e6eb9bfb
  solvedBy: [model-r08]
  item: 5f18fc5e483a139a
  readBy: model-r08
  readOn: 2027-01-09
06-143:
  articles:
    6098/392: dc6e9e92cf1c2658
  sheet: 42c9b7a075bd4813
  solvedBy: [model-r08]
  item: 0a565ef4ff4a510d
  readBy: model-r08
  readOn: 2027-01-09
06-144:
  articles:
    6098/380: e7cd8559ad8d5265
    6098/379: 3af0f94043643d63
    6098/381: ea99a5ab2fce28c5
  sheet: afd468dce079cc16
  solvedBy: [model-r08]
  item: 4a4c6e34ce28e0a6
  readBy: model-r08
  readOn: 2027-01-09
06-d35:
  articles:
    6098/598: 7a42e2b179a05c07
  item: cf7e50f59888ffbe
  readBy: model-audit-c3
  readOn: 2027-01-09
06-d36:
  articles:
    6098/601: 986223ba798b6270
  item: 0eda0ad252b14bef
  readBy: model-08b
  readOn: 2027-01-08
06-d37:
  articles:
    6098/392: dc6e9e92cf1c2658
  item: eaae3fdaaadd7ea3
  readBy: model-08b
  readOn: 2027-01-08
06-d38:
  articles:
    6098/389: 763bf6f3eb96186a
    6098/146: 487422584b8ed934
  item: 6406a8b79acdfc0b
  readBy: model-08b
  readOn: 2027-01-08
06-q29:
  articles:
    6098/583: 1a47c4ce719289e5
    6098/584: 993dc9aef508e9fa
    6098/585: f54cb9c935ddc855
    6098/586: ac9f15ce6f923769
    6098/598: 7a42e2b179a05c07
  item: 0bdc5a7b801fe7b4
  readBy: model-08b
  readOn: 2027-01-08
06-q30:
  articles:
    6098/379: 3af0f94043643d63
    6098/383: ff855887fb664398
    6098/384: 087b87cf4378acbf
    6098/385: 0d9cdfb908cd486b
    6098/386: cda99911ecfb5f50
    6098/387: f7cd159d780a18cf
    6098/392: dc6e9e92cf1c2658
  item: b46d43795ab268a7
  readBy: model-08b
  readOn: 2027-01-08
