/**
 * One course a line: code | title | English title | credits | terms | slots | room.
 * Terms and slots use KdB's spelling, with `/` in place of a line break. `-` is an empty cell.
 */
export const SAMPLE_COURSE_TABLE = `
GB11931 | データ構造とアルゴリズム | Data Structures and Algorithms | 3 | 秋ABC | 月1,2 | 3A402
GB11956 | データ構造とアルゴリズム実験 | Data Structures Lab | 2 | 秋AB/秋C | 月3-5/月3,4 | 3C113
31LA012 | English Presentation Skills II | English Presentation Skills II | 1 | 秋ABC | 火2 | CA310
GB40601 | 情報理論 | Information Theory | 2 | 秋C | 火・金3,4 | 3A202
GB13024 | オブジェクト指向プログラミング | Object-Oriented Programming | 2 | 秋C | 水1,2/木3,4 | 3A311
FA01511 | 微積分3 | Calculus 3 | 1 | 秋C | 水5 | 1E102
GA18312 | プログラミング入門B | Intro to Programming B | 1 | 秋C | 木5,6 | 3C205
2123153 | 基礎体育テニス | Basic PE Tennis | 1 | 通年 | 金2 | コート
GB13332 | インターンシップ | Internship | 1 | 通年 | 随時 | -
GB19041 | 情報科学特別講義 | Special Lecture | 1 | 秋C | 集中 | -
GB10601 | 確率論 | Probability Theory | 2 | 秋AB | 火3,4 | 3A204
GB10804 | 論理回路 | Logic Circuits | 2 | 秋AB | 水1,2 | 3A311
FA01411 | 微積分2 | Calculus 2 | 2 | 秋AB | 木3,4 | 1E102
GA18212 | プログラミング入門A | Intro to Programming A | 2 | 秋AB | 木5,6 | 3C205
GA15111 | 情報数学A | Mathematics for Informatics A | 3 | 春ABC | 月1,2 | 3A402
6124101 | 情報リテラシー(演習) | Information Literacy (Exercises) | 3 | 春ABC | 月3,4 | 3C113
31HA012 | English Presentation Skills I | English Presentation Skills I | 1 | 春ABC | 火2 | CA310
GA15211 | 線形代数I | Linear Algebra I | 3 | 春ABC | 火3,4 | 3A202
GA12111 | 知能と情報科学 | Intelligence and Information Science | 3 | 春ABC | 水1,2 | 3A311
FA01311 | 微積分1 | Calculus 1 | 2 | 春ABC | 水5/金3 | 1E102
GA14111 | コンピュータとプログラミング | Computers and Programming | 3 | 春ABC | 木3,4 | 3C205
GA18322 | プログラミング入門B | Intro to Programming B | 1 | 秋C | 木5,6 | 3C206
FG20204 | プログラミング演習 | Programming Exercises | 2 | 秋BC | 火3,4 | 3L504
0AL5301 | 応用プログラミング特論 | Advanced Applied Programming | 1 | 秋C | 集中 | -
GC52601 | メディアプログラミング | Media Programming | 1.5 | 秋ABC | 金1 | 7C202
GB27001 | C++によるソフトウェア設計 | Software Design in C++ | 2 | 春AB | 金5,6 | 3C205
GB20101 | 数理最適化 | Mathematical Optimization | 2 | 秋AB | 金3,4 | 3A207
GB20301 | 人工知能 | Artificial Intelligence | 2 | 秋AB | 火5,6 | 3A403
GB20501 | オートマトンと形式言語 | Automata and Formal Languages | 2 | 春AB | 木1,2 | 3A306
GB21111 | プログラム言語論 | Programming Languages | 1 | 春C | 月5,6 | 3A308
GB30101 | コンピュータネットワーク | Computer Networks | 2 | 春AB | 水3,4 | 3A402
GB30201 | 計算機アーキテクチャ | Computer Architecture | 2 | 春AB | 金1,2 | 3A204
GB30301 | データベース概論I | Databases I | 2 | 春AB | 火5,6 | 3A403
GB30311 | データベース概論II | Databases II | 1 | 秋C | 月5,6 | 3A403
GB30411 | オペレーティングシステム | Operating Systems | 2 | 秋AB | 水3,4 | 3A202
GB31701 | 情報検索概論 | Information Retrieval | 1 | 秋C | 水3,4 | 3A308
GB40201 | パターン認識 | Pattern Recognition | 2 | 秋AB | 木1,2 | 3A304
GB40301 | ヒューマンインタフェース | Human Interfaces | 2 | 春AB | 月5,6 | 3A301
GB40501 | 機械学習 | Machine Learning | 2 | 春BC | 木5,6 | 3A402
GB41511 | 音声聴覚情報処理 | Speech and Auditory Processing | 1 | 秋C | 木1,2 | 3A306
GB42101 | 情報セキュリティ | Information Security | 1 | 秋C | 金5 | 3A203
GB19948 | 卒業研究 | Undergraduate Thesis | 6 | 通年 | 応談 | 研究室
GC11601 | 確率と統計 | Probability and Statistics | 2 | 秋AB | 火1,2 | 7A106
GC23401 | コンピュータグラフィックス基礎 | Computer Graphics | 2 | 秋AB | 金5,6 | 7A106,7C202
GC50701 | 音楽・音響情報処理 | Music and Acoustic Processing | 1 | 秋C | 火1 | 7A205
GE10101 | 知識情報概論 | Knowledge and Information Studies | 1 | 春AB | 水6 | 7A105
GE21201 | 図書館概論 | Introduction to Libraries | 2 | 春AB | 木3,4 | 7A101
GE70501 | 情報行動論 | Information Behavior | 1 | 秋C | 水6 | 7A102
FA01611 | 線形代数1 | Linear Algebra 1 | 1 | 春A | 水4,木3 | 3A204
FA01711 | 線形代数2 | Linear Algebra 2 | 1 | 春BC | 金4 | 3A204
FA01811 | 線形代数3 | Linear Algebra 3 | 1 | 秋C | 水5/金3 | 3A209
FB12101 | 線形代数続論 | Further Linear Algebra | 1.5 | 春ABC | 月2 | 1E203
FB12301 | 代数入門 | Introduction to Algebra | 1.5 | 秋ABC | 木2 | 1E203
FB12501 | トポロジー入門 | Introduction to Topology | 1.5 | 秋ABC | 火5 | 1E401
FB13061 | ルベーグ積分 | Lebesgue Integration | 1.5 | 春ABC | 水3 | 1E303
FC11001 | 力学1 | Mechanics 1 | 1 | 春A | 月5,6 | 1H101
FC11011 | 力学2 | Mechanics 2 | 1 | 春C秋A | 月5 | 1H101
FC12001 | 電磁気学1 | Electromagnetism 1 | 1 | 春AC | 金5 | 1H201
FC21101 | 量子力学序論 | Introduction to Quantum Mechanics | 2 | 秋BC | 木1,2 | 1D201
FC23003 | 物理学実験 | Physics Laboratory | 3 | 秋AB | 金3-6 | 自然B118
FE11161 | 化学概論 | General Chemistry | 1 | 春A | 火1,2 | 1H201
FE12301 | 有機化学I | Organic Chemistry I | 3 | 通年 | 木1 | 1E102
FE13103 | 分析化学実験 | Analytical Chemistry Laboratory | 2 | 春AB | 月・火4-6 | 1G106
FF15001 | 熱力学 | Thermodynamics | 2 | 春AB | 火1,2 | 3A304
FF25011 | 固体物理学 | Solid State Physics | 1 | 秋C | 金1 | 3B202
FG10641 | 材料力学基礎 | Mechanics of Materials | 1 | 秋A | 月1,2 | 3A403 3A209
FG11011 | フィードバック制御 | Feedback Control | 2 | 秋BC | 水3,4 | 3L201
FG32011 | ロボット工学 | Robotics | 2 | 春AB | 金3,4 | 3L202
FH24011 | ミクロ経済学 | Microeconomics | 2 | 春AB | 木5,6 | 3A204
FH46021 | 都市計画入門 | Introduction to Urban Planning | 1 | 秋C | 月5 | 3B402
FH47033 | 都市計画演習(フィールドワークとまちづくり提案) | Urban Planning Studio: Fieldwork and Community Proposals | 3 | 秋ABC | 土4-6 | 3C403
EB11131 | 遺伝学概論 | Introduction to Genetics | 1 | 秋AB | 水2 | 2B411
EB11251 | 分子細胞生物学概論 | Molecular and Cell Biology | 1 | 春AB | 月3 | 2H101
EB11611 | 生態学概論 | Introduction to Ecology | 1 | 秋C | 木1,2 | 2B412
EB59103 | 海洋生物学臨海実習 | Marine Biology Field Course | 1.5 | 夏季休業中 | 集中 | -
EB59203 | 高原生態学実習(冬季) | Highland Ecology Field Course (Winter) | 1 | 春季休業中 | 集中 | -
EC12101 | 生物資源学にみる食品科学・技術の最前線 | Frontiers of Food Science and Technology | 1 | 秋AB | 月1 | 2C101
EC21021 | 植物生理学 | Plant Physiology | 2 | 春AB | 火3,4 | 2C107
EC23103 | 農場実習 | Farm Practice | 2 | 春AB秋AB | 金4,5 | 農場
EE11151 | 地球環境学1 | Geoenvironmental Science 1 | 1 | 春AB | 火1 | 1D204
EE21101 | 大気科学 | Atmospheric Science | 1 | 秋C | 火5 | 1E202
EE32303 | 地質学野外実験 | Geological Field Course | 2 | 春C夏季休業中 | 集中 | -
AB60A11 | 哲学通論 | Introduction to Philosophy | 1 | 春AB | 月4 | 1C210
AB61E21 | 倫理学通論 | Introduction to Ethics | 1 | 秋AB | 水6 | 1C310
AB70B11 | 日本史概説 | Survey of Japanese History | 1 | 秋C | 金6 | 1B208
AB82C11 | 考古学概説 | Survey of Archaeology | 1 | 春AB | 木2 | 1B308
AB90A11 | 言語学概論 | Introduction to Linguistics | 1 | 秋BC | 木2 | 1C306
AB93D22 | 中国語学演習 | Seminar in Chinese Linguistics | 1 | 春学期 | 応談 | 人社A823
AC50A11 | 比較文化概論 | Comparative Culture | 1 | 春AB | 火6 | 2A409
AC64B31 | 映像文化論 | Film and Visual Culture | 1 | 秋C | 月6 | 2B507
AE10A11 | 日本語教育概論 | Teaching Japanese as a Foreign Language | 1 | 秋AB | 金1 | 2G407
AE56A21 | 共生のための社会言語学 | Sociolinguistics for Coexistence | 1 | 春AB | 水4 | 2C404
BB11011 | 社会学の最前線 | Frontiers of Sociology | 1 | 春AB | 金6 | 1H101
BB20001 | 憲法I | Constitutional Law I | 2 | 春AB | 月3,4 | 1C210
BB21001 | 民法総則 | General Provisions of Civil Law | 2 | 秋AB | 木3,4 | 1C310
BB31011 | 現代政治分析 | Contemporary Political Analysis | 1 | 秋C | 火1 | 1C403
BB41051 | マクロ経済学 | Macroeconomics | 2 | 秋AB | 火1,2 | 1D204
BC11011 | 国際関係論 | International Relations | 2 | 春AB | 水1,2 | 3A312
BC12741 | Global Environmental Governance and Sustainable Development | Global Environmental Governance and Sustainable Development | 1 | 秋C | 水3,4 | 3K102
BC51141 | 国際開発論 | International Development | 2 | 秋BC | 金5,6 | 3A312
CA10001 | 人間学I | Human Sciences I | 1 | 春AB | 火5 | 2H201
CB11081 | 教育基礎論 | Foundations of Education | 2 | 秋AB | 月5,6 | 2A410
CB27083 | 教育インターンシップ実践演習 | Practicum in Education | 3 | 春AB秋AB/春C秋C | 水4/集中 | 2A305
CC11211 | 心理学概論 | Introduction to Psychology | 2 | 春AB | 金3,4 | 2H101
CC21231 | 認知心理学 | Cognitive Psychology | 1 | 秋C | 木2 | 2A409
CE12101 | 障害科学I | Disability Sciences I | 2 | 春AB | 木1,2 | 2B411
HB31101 | 医学の基礎 | Foundations of Medicine | 4 | 春ABC | 月・水・金1 | 4A203
HC21021 | 看護学概論 | Introduction to Nursing | 1 | 春AB | 火2 | 4B209
HE22001 | 人体構造学 | Human Anatomy | 2 | 秋学期 | 木4 | 4B115
HE40131 | 国際パートナーシップ研修(東南アジアにおける保健医療と地域社会) | International Partnership Program: Health Care and Communities in Southeast Asia | 2 | 秋C春季休業中 | 集中 | -
W160361 | スポーツ心理学 | Sport Psychology | 1 | 秋AB | 水2 | 5C216
W160651 | 運動生理学 | Exercise Physiology | 1 | 秋C | 金1 | 5C213
W871012 | 野外運動(雪上) | Outdoor Pursuits on Snow | 1 | 秋C | 日2-5 | -
YAX1011 | 美術史概説 | Survey of Art History | 1 | 春AB | 月2 | 5C506
YBD0113 | 素描基礎演習 | Basic Drawing | 1 | 秋C | 土1,2 | 6A308
YBN0211 | 情報デザイン概論 | Information Design | 1 | 秋C | 土3,4 | 6A208
YBQ0313 | 建築設計演習 | Architectural Design Studio | 2 | 秋C | 土5-8 | 6B203
1102102 | ファーストイヤーセミナー | First-Year Seminar | 1 | 春AB | 水6 | 3A212
1227571 | 学問への誘い | Invitation to Arts and Sciences | 1 | 春A | フルオンデマンド | -
1221011 | 持続可能な社会をつくる科学技術と人間・環境・エネルギーの未来 | Science and Technology for a Sustainable Society: The Future of People, Environment and Energy | 1 | 秋C | 月5,6 | 1H101
1222021 | 筑波山から学ぶ自然と文化 | Nature and Culture of Mount Tsukuba | 1 | 秋B | 月1,2 | 2H101
1226051 | キャリアデザイン入門 | Career Design | 1 | 春C | 火・木6 | 2B412
1290031 | 起業家のための経営・知財必須知識 | Management and Intellectual Property for Founders | 1 | 秋C | NT | -
2108173 | 基礎体育水泳 | Basic PE Swimming | 0.5 | 春AB | 木1 | プール
2131163 | 基礎体育バドミントン | Basic PE Badminton | 0.5 | 秋AB | 水3 | 中央体育館
2241183 | 応用体育弓道 | Applied PE Japanese Archery | 0.5 | 秋C | 木1 | 弓道場
31JA012 | English Reading Skills I | English Reading Skills I | 1 | 春ABC | 木2 | CA207
31KA012 | English Reading Skills II | English Reading Skills II | 1 | 秋ABC | 木2 | CA207
31Y3012 | English Academic Writing | English Academic Writing | 1 | 秋C | 火・金1 | CA405
3211012 | 基礎ドイツ語AI | Basic German AI | 1 | 春ABC | 火5 | CA304
3221012 | 基礎ドイツ語AII | Basic German AII | 1 | 秋ABC | 火5 | CA304
3311012 | 基礎フランス語AI | Basic French AI | 1 | 春ABC | 金4 | CA305
3411012 | 基礎中国語AI | Basic Chinese AI | 1 | 春ABC | 水4 | CA410
3421012 | 基礎中国語AII | Basic Chinese AII | 1 | 秋ABC | 水4 | CA410
3611012 | 基礎スペイン語AI | Basic Spanish AI | 1 | 春ABC | 月5 | CA306
3711012 | 基礎韓国語AI | Basic Korean AI | 1 | 春ABC | 木5 | CA307
3920312 | 総合日本語3 | Integrated Japanese 3 | 2 | 秋ABC | 月・水・金6 | 9L101
5110011 | 国語I | Japanese Composition I | 1 | 春AB | 金1 | 1B203
6424102 | データサイエンス | Data Science | 2 | 秋AB | 水5,6 | 3D207
9100101 | 教職論 | The Teaching Profession | 1 | 秋C | 水7,8 | 2B411
9200201 | 教育心理学 | Educational Psychology | 1 | 春AB | 火7 | 2H201
9450101 | 博物館学 | Museum Studies | 2 | 春C/夏季休業中 | 土2-4/集中 | 5C216
0ADF101 | ビジネス法概論 | Introduction to Business Law | 1 | 秋C | 火7,8 | -
0ADK201 | ファイナンス工学 | Financial Engineering | 1 | 秋C | 金7,8 | -
0ADK301 | マーケティング・リサーチ | Marketing Research | 1 | 秋C | 月・木7,8 | -
0AH0101 | 研究倫理 | Research Ethics | 1 | 春A | 随時 | -
0AL0201 | 計算科学リテラシー | Computational Science Literacy | 1 | 秋C | 集中/応談 | 3B405
XJ01112 | 単位互換科目(線形代数) | Credit Transfer Course (Linear Algebra) | - | 春A/春B | 火2 | -
8010015 | 海外武者修行 | - | - | - | - | -
`;
