export const advice = {
  advice: {
    general: 'All five dimensions',
    thisWeek: 'This week',
    more: 'Strategy and actions',
    weekWithNoSpare:
      'With nothing spare, the budget comes before saving. List your essentials and find one that you can lower.',
  },
  move: {
    trimExpenses: 'Spend {{amount}} less a month',
    lowerCardUse: 'Pay your cards down to {{cardUse}}',
    lowerCardUseWithoutDebt: 'Keep your card use to {{cardUse}}',
    payOnTime: 'Pay on time for 12 months',
    lengthenHistory: 'Keep your record clean for another year',
    startHistory: 'Build a first year of history, with no late payment',
    save: 'Save {{amount}} a month for six months',
    repayDebt: 'Repay an extra {{amount}} of debt within a year',
    clearDebt: 'Pay off your last {{amount}} within a year',
    drawPension: 'Keep drawing your pension for another year',
    afterTrimming: 'After spending less',
    onHold: 'For later, once your month has money to spare',
    onlyIfNeeded: 'Only with credit that you need anyway',
    lowerIsBetter: 'You are within the guide, and lower is better still',
    noPointsYet: 'No points yet, but it comes first',
  },
  caution: {
    deficitWithDebt:
      'You spend {{shortfall}} a month more than you bring in. Cover essentials first, call your lenders before the next due date, and look for free debt counselling.',
    deficitWithoutDebt:
      'You spend {{shortfall}} a month more than you bring in. Cover essentials first, call early about any bill that you cannot meet, and look for free debt and budget counselling.',
    heavyPayments:
      'Debt payments take {{paymentsPct}} of your income. Lenders commonly look for under 35–40%.',
    latePayments:
      'You had {{latePayments}} in the last 12 months. Lateness can stay on a real report for years.',
    cardNearLimit: 'You use {{cardUse}} of your card limit, which leaves little or no room.',
    thinSavings: 'Your savings cover less than one month of essential expenses.',
  },
  cause: {
    essentialsExceedIncome: {
      opening: 'Your essentials cost {{expenses}} a month, more than your income of {{income}}.',
      week: 'Put housing, food and health first. Call early about any bill that you cannot meet, and ask a free counselling service what support you could claim.',
    },
    paymentsCauseDeficit: {
      opening:
        'Your income covers your essentials, but debt payments of {{payments}} leave you {{shortfall}} short each month.',
      week: 'Keep essentials covered, call your lenders before the next due date, and book free debt counselling.',
    },
    breakingEven: {
      opening:
        'All {{income}} of your income is spoken for, so any surprise would leave you short.',
      week: 'Go through last month’s bills and find one that you can lower.',
    },
    thinFromExpenses: {
      opening:
        'Essentials take {{expensesPct}} of your income, and you end the month with {{spare}}.',
      week: 'Compare prices on your two largest bills, and ask for a better rate on one.',
    },
    thinFromPayments: {
      opening:
        'Debt payments take {{paymentsPct}} of your income, and you end the month with {{spare}}.',
      week: 'Note the date on which each debt ends. Each one that ends frees its payment, if no new one takes its place.',
    },
    paymentsHalfOfIncome: {
      opening:
        'Debt payments of {{payments}} take {{paymentsPct}} of your income. Half or more is hard for anyone to keep up.',
      week: 'Book free debt counselling, and talk to your lenders before the next due date.',
    },
    noCardNoPayments: {
      opening:
        'You have no card and no debt payments, which is a safe place to be. This figure is {{score}} only because the formula counts a blank card use as 70%.',
      week: 'There is nothing to fix here, and no need to open a card for the points. Check that your credit report shows no account that you do not know.',
    },
    noCard: {
      opening:
        'Payments take {{paymentsPct}} of your income, within the usual guide. You have no card, and the formula counts that blank as 70% used, which holds this figure down.',
      week: 'Note the rate and end date of each debt. There is no need to open a card for the points.',
    },
    noCardHeavyPayments: {
      opening:
        'Payments take {{paymentsPct}} of your income, and lenders commonly look for under 35–40%. The formula also counts having no card as 70% used.',
      week: 'List each debt with its rate and end date, and hold off on any new one.',
    },
    cardAtLimit: {
      opening:
        'You use {{cardUse}} of your card limit. At or near the limit, interest builds fast and there is no room for a surprise.',
      week: 'Take your cards out of your wallet and your apps, so that no new purchase adds to the balance.',
    },
    paymentsOnly: {
      opening:
        'Your card use, {{cardUse}}, is within the usual guide. Payments take {{paymentsPct}} of your income, and this figure rises as that share falls.',
      week: 'List each debt with its rate and end date, and hold off on any new one.',
    },
    paymentsAndCardUse: {
      opening:
        'Payments take {{paymentsPct}} of your income and you use {{cardUse}} of your card limit. Both pull this figure down.',
      week: 'Pause new card purchases, and list your debts from the highest rate to the lowest.',
    },
    cardUseOnly: {
      opening:
        'You use {{cardUse}} of your card limit, and the usual guide is 30% or less. If you close a paid-off card, this share goes up, but closing it can still be right for you.',
      week: 'Pause new purchases on the card closest to its limit. You do not need to carry a balance to build credit.',
    },
    unemployed: {
      opening:
        'With no job at present, the formula gives this dimension 0. It describes today, not your prospects.',
      week: 'Check which benefits you can claim, and sign up with a free public employment service.',
    },
    student: {
      opening:
        'You are {{tenure}} into your studies. The formula starts students low because their income is seldom steady yet, which is normal at this stage.',
      week: 'Gather proof of any grant, allowance or part-time pay. Your studies come before points.',
    },
    temporary: {
      opening:
        'You are {{tenure}} into a temporary job, which the formula sees as less steady. A better job would reset the months, and is still worth taking.',
      week: 'Ask what happens when your contract ends, and keep your contracts and payslips together.',
    },
    self_employed: {
      opening:
        'You have worked for yourself for {{tenure}}. The formula starts lower for income that can vary, however well the business is doing.',
      week: 'Gather your tax returns and a year of statements: they are how you prove your income.',
    },
    permanent: {
      opening:
        'Your job is permanent but still new, at {{tenure}}. This figure rises by itself. A better job would reset the months, and is still worth taking.',
      week: 'Keep your contract and latest payslips together, ready to show.',
    },
    retired: {
      opening:
        'A pension is steady income. You have drawn yours for {{tenure}}, and this figure rises by itself with each month.',
      week: 'Download your latest pension statement: it is your proof of income.',
    },
    noHistory: {
      opening:
        'You have no credit history yet, so the formula fixes this at 20. That is a blank page, not a bad mark.',
      week: 'Ask a credit bureau for your report, to see whether any bill in your name already counts. There is no hurry to borrow.',
    },
    noHistoryYetWithCredit: {
      opening:
        'You said that you have no credit history, so the formula fixes this at 20. The credit that you already use may be starting one.',
      week: 'Ask a credit bureau for your report. If an account appears there, retake this assessment with it.',
    },
    cleanButShort: {
      opening:
        'You have no late payments. Your history is just short, at {{historyLength}}, and time will mend that.',
      week: 'Turn on a reminder or automatic payment for each due date, to keep the record clean.',
    },
    oneLate: {
      opening:
        'You had one late payment in the last 12 months, in a history of {{historyLength}}. It takes 15 off this figure until it is a year old.',
      week: 'Check that the account is up to date, and set a reminder for each due date.',
    },
    severalLate: {
      opening:
        'You had {{latePayments}} in the last 12 months, and each takes 15 off this figure. Lenders mind a pattern more than a slip.',
      week: 'Ask to move your due dates to just after your income arrives, and set a reminder for each.',
    },
    fourOrMoreLate: {
      opening:
        'You had {{latePayments}} in the last 12 months. The formula stops counting at four, but lenders do not.',
      week: 'Call each lender to agree a plan that you can keep. Free debt counselling can help you prepare.',
    },
    goodCushionLargeDebt: {
      opening:
        'Your savings of {{savings}} would pay for {{cushion}} of essentials, which is a good cushion. This figure is lower only because your debt, {{debt}}, is larger.',
      week: 'Keep the cushion. Find out which debt has the highest rate, and whether repaying early has a fee.',
    },
    mortgageSizedDebt: {
      opening:
        'Your debt of {{debt}} equals three years of your income or more, as a mortgage often does. Your savings and half of your other assets cover {{coverage}} of it. With such a debt, this figure moves slowly.',
      week: 'If a home stands behind it, check that you counted it in other assets. Aim for a cushion of essentials, not the whole debt.',
    },
    tinyDebt: {
      opening:
        'You owe only {{debt}}, no more than a month’s income. Until savings cover it, even a small debt pulls this figure down.',
      week: 'Ask for the exact amount that would close it, and pick a date to aim for.',
    },
    assetsNotCash: {
      opening:
        'Your savings and half of your other assets cover {{coverage}} of what you owe. Most of what you own, {{otherAssets}}, is not cash, so it counts half.',
      week: 'There is no need to sell anything. Set up a transfer to savings for the day your income arrives.',
    },
    nothingSaved: {
      opening: 'You have no savings and owe {{debt}}, so a surprise could mean more debt.',
      week: 'Open a separate, no-fee place for savings, and put in a first amount, however small.',
    },
    smallCushion: {
      opening:
        'You have {{savings}} saved. With half of any other assets, that covers {{coverage}} of what you owe.',
      week: 'Set up a transfer to savings for the day your income arrives.',
    },
    strongDespiteLateness: {
      opening:
        'Every dimension is at 70 or more, but you had {{latePayments}} in the last 12 months. A lender would give that more weight than this estimate does.',
      week: 'Check that every account is up to date, and turn on a reminder or automatic payment for each.',
    },
    strongWithSmallCushion: {
      opening:
        'Every dimension is at 70 or more. Your savings would pay for {{cushion}} of essentials, and the usual guide is three to six months.',
      week: 'Set up a transfer to savings for the day your income arrives.',
    },
    strong: {
      opening: 'Every dimension is at 70 or more, and you end each month with {{spare}}.',
      week: 'Ask for your credit report, and check that everything in it is yours and correct.',
    },
  },
};
