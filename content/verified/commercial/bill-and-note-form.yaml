07-061:
  articles:
    6102/703: db7c113d703ed29a
    6102/706: 907de8517cdb9ec1
  sheet: 2f4eb5bb4ed67f54
  solvedBy: [model-10a]
  item: 2a46474165925293
  readBy: model-10a
  readOn: 2027-01-08
07-062:
  articles:
    6102/706: 907de8517cdb9ec1
    6102/778: 4bd9123294173f5c
  sheet: 0c6ff9e55194b9a3
  solvedBy: [model-10a]
  item: f7ca7ca7e0827c3e
  readBy: model-10a
  readOn: 2027-01-08
07-063:
  articles:
    6102/679: 0ee24ae28ef148c1
  sheet: 1367fb5abdae0eea
  solvedBy: [model-10a]
  item: 0fb8ff6cf3c903e4
  readBy: model-10a
  readOn: 2027-01-08
07-064:
  articles:
    6102/675: b9bd3ff7f7a3c52f
    6102/777: 7a5097a90783d476
    6102/778: 4bd9123294173f5c
  sheet: 8d3742b709c0028b
  solvedBy: [model-10a]
  item: c716759d55b6e7fd
  readBy: model-10a
  readOn: 2027-01-08
07-065:
  articles:
    6102/777: 7a5097a90783d476
    6102/776: fa8720e454b125d8
  sheet: 5128f7f4725fb258
  solvedBy: [model-10a]
  item: 42888566d59ff727
  readBy: model-10a
  readOn: 2027-01-08
07-066:
  articles:
    6102/677: 1ea073727a2ba672
    6102/678: 24c0d741226a9f5b
    6102/724: f9e400212a307a14
    6102/778: 4bd9123294173f5c
  sheet: 7cd37ac0a42c7da5
  solvedBy: [model-10a]
  item: 1b857ec77355f7e6
  readBy: model-10a
  readOn: 2027-01-08
07-067:
  articles:
    6102/718: b3fae74a206d6ac8
    6102/696: e2d6a04f6ff9e689
    6102/713: 073d12debc24c3f4
    6102/714: 8bee9b06a7436886
  sheet: 6ed37e703a31deba
  solvedBy: [model-10a]
  item: 0ce5e3395b6caa9a
  readBy: model-m3
  readOn: 2027-01-09
07-130:
  articles:
    6102/671: 73eb7228236ca2ec
    6102/672: f9b6cc9dd01a8f55
    6102/673: 0a063d609568d8fa
  sheet: 7776a1a3901e78b1
  solvedBy: [model-audit-b3]
  item: cee496ff654904d1
  readBy: model-audit-b3
  readOn: 2027-01-09
07-131:
  articles:
    6102/676: 113ca20a2f18f23f
    6102/778: 4bd9123294173f5c
  sheet: eafe360905d23b1d
  solvedBy: [model-audit-c4]
  item: 0341b3c08fcb78c6
  readBy: model-audit-c4
  readOn: 2027-01-09
07-132:
  articles:
    6102/680: e196bf5366fe7ed2
    6102/778: 4bd9123294173f5c
    6102/779: 7181edc121492062
  sheet: cf613786d40c17df
  solvedBy: [model-r10]
  item: 13457be8ac9966bc
  readBy: model-r10
  readOn: 2027-01-09
07-133:
  articles:
    6102/704: 1c84464588b88c08
  sheet: 8967a51557e7cf6a
  solvedBy: [model-s10]
  item: f3f37ab683048ffb
  readBy: model-s10
  readOn: 2027-01-09
07-134:
  articles:
    6102/699: aeb8fd35f8691ca3
    6102/695: 106652fa1c0c2973
  sheet: 58f1a133bdf35a32
  solvedBy: [model-r10]
  item: 4a9e8449a975225c
  readBy: model-s10
  readOn: 2027-01-09
07-135:
  articles:
    6102/692: d13f256c39e844b8
  sheet: 76f46a02b6f83cca
  solvedBy: [model-r10]
  item: c91b2db761e76692
  readBy: model-r10
  readOn: 2027-01-09
07-d31:
  articles:
    6102/704: 1c84464588b88c08
  item: dce759158e88f5f0
  readBy: model-10b
  readOn: 2027-01-08
07-d32:
  articles:
    6102/693: dfee46dc4529e54b
    6102/705: ae43144f6122f57a
  item: 6c9c4f28364ba1a4
  readBy: model-10b
  readOn: 2027-01-08
07-q25:
  articles:
    6102/776: fa8720e454b125d8
    6102/777: 7a5097a90783d476
    6102/778: 4bd9123294173f5c
    6102/676: 113ca20a2f18f23f
    6102/779: 7181edc121492062
  item: b83cca0437ec9a91
  readBy: model-10b
  readOn: 2027-01-08
07-q26:
  articles:
    6102/703: db7c113d703ed29a
    6102/672: f9b6cc9dd01a8f55
    6102/675: b9bd3ff7f7a3c52f
    6102/679: 0ee24ae28ef148c1
    6102/681: 21d5a67f210792c4
    6102/706: 907de8517cdb9ec1
  item: e6eb850338dfa9a3
  readBy: model-10b
  readOn: 2027-01-08
