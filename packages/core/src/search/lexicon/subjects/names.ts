/** Short forms of given names, and the readings of common Japanese surnames. */
export const NAMES = `
abigail, abby, abbie
alexander, alex
alexandra, alex
andrew, andy
anthony, tony
barbara, barb
benjamin, ben
catherine, katherine, kathryn, kate, katie, kathy, cathy
charles, charlie
christopher, chris
christine, christina, chris, tina
daniel, dan, danny
david, dave
deborah, debbie, deb
edward, eddie, ted
elizabeth, liz, lizzie, beth
gregory, greg
james, jim, jimmy, jamie
jeffrey, geoffrey, jeff, geoff
jennifer, jen, jenny
jessica, jess
jonathan, jon
joseph, joe
joshua, josh
kenneth, ken
kimberly, kim
margaret, maggie, meg, peggy
matthew, matt
michael, mike, mick
nathan, nathaniel, nate
nicholas, nick
pamela, pam
patricia, trish, patty (pat)
peter, pete
philip, phillip, phil
rebecca, becky, becca
richard, rick (rich)
robert, bob, rob, bobby
ronald, ron
samantha, sam
samuel, sam
stephanie, steph
stephen, steven, steve
susan, susie, sue
thomas, tom, tommy
timothy, tim
victoria, vicky
zachary, zach
佐藤, sato (さとう)
鈴木, suzuki (すずき)
高橋, 髙橋, takahashi (たかはし)
田中, tanaka (たなか)
伊藤, ito (いとう)
渡辺, 渡邊, 渡邉, watanabe (わたなべ)
山本, yamamoto (やまもと)
中村, nakamura (なかむら)
小林, kobayashi (こばやし)
加藤, kato (かとう)
吉田, yoshida (よしだ)
山田, yamada (やまだ)
佐々木, sasaki (ささき)
松本, matsumoto (まつもと)
井上, inoue (いのうえ)
木村, kimura (きむら)
斎藤, 斉藤, 齋藤, saito (さいとう)
清水, shimizu (しみず)
山崎, 山﨑, yamazaki (やまざき)
池田, ikeda (いけだ)
橋本, hashimoto (はしもと)
阿部, 安部 (あべ)
山下, yamashita (やましたさん)
中島, nakajima (なかじま)
石井, ishii (いしい)
小川, ogawa (おがわ)
前田, maeda (まえだ)
岡田, okada (おかだ)
長谷川, hasegawa (はせがわ)
藤田, fujita (ふじた)
後藤, goto (ごとう)
近藤, kondo (こんどう)
村上, murakami (むらかみ)
遠藤, endo (えんどう)
青木, aoki (あおき)
坂本, sakamoto (さかもと)
福田, fukuda (ふくだ)
太田, ota (おおた)
西村, nishimura (にしむら)
藤井, fujii (ふじい)
金子, kaneko (かねこ)
岡本, okamoto (おかもと)
藤原, fujiwara (ふじわら)
中野, nakano (なかのさん)
三浦, miura (みうら)
原田, harada (はらだ)
中川, nakagawa (なかがわ)
松田, matsuda (まつだ)
竹内, takeuchi (たけうち)
小野, ono (おのさん)
`;
